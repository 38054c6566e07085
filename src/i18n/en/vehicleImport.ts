export const vehicleImport = {};
