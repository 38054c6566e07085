import type { components } from './schema';

export type Schemas = components['schemas'];

export type Fleet = Schemas['Fleet'];
export type User = Schemas['User'];
export type Vehicle = Schemas['Vehicle'];
export type VehicleState = Vehicle['state'];
export type Schedule = Schemas['Schedule'];
