export * from './app.ts';
export * from './server.ts';
export * from './sign-in-steps.ts';
export * from './tab-steps.ts';
export * from './users.ts';
