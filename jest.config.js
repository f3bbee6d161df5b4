export const onNode = name => ({
  displayName: name,
  rootDir: name,
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(uuid|@exodus|fastify-type-provider-zod)/)'],
});

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [onNode('core'), onNode('server'), '<rootDir>/app', '<rootDir>/app/jest.android.config.js'],
};
