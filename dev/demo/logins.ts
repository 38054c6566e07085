const PASSWORD = 'milepost-demo';

export const DEMO_OWNER = {
  email: 'owner@example.com',
  password: PASSWORD,
  displayName: 'Dana Whitfield',
};

export const DEMO_MEMBER = {
  email: 'member@example.com',
  password: PASSWORD,
  displayName: 'Marcus Reyes',
};
