export interface TestLogin {
  label: string;
  name: string;
  email: string;
  password: string;
}

const PASSWORD = 'afterword';

export const DEMO_LOGIN: TestLogin = {
  label: 'Demo account',
  name: 'Alex Rossi',
  email: 'alex@example.com',
  password: PASSWORD,
};
export const EMPTY_LOGIN: TestLogin = {
  label: 'Empty account',
  name: 'Sam Taylor',
  email: 'sam@example.com',
  password: PASSWORD,
};
export const TEST_LOGINS = [DEMO_LOGIN, EMPTY_LOGIN];
