import { onNode } from './jest.config.js';

/** Tests against other people's programs, such as nginx and Postfix, which `npm test` does not need. */
export default { ...onNode('server'), testMatch: ['**/*.system.ts'], testTimeout: 120_000 };
