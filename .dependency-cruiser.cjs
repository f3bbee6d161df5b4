const TESTS = '\\.(test|system)\\.tsx?$|/testing/';
const forbid = (name, from, to, more = {}) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: { path: to, ...more },
});
const AT_RUN_TIME = { dependencyTypesNot: ['type-only'] };

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true, viaOnly: AT_RUN_TIME } },
    forbid('core-stands-alone', '^core/', '^(app|server)/|node_modules/react'),
    { name: 'core-does-no-io', severity: 'error', from: { path: '^core/', pathNot: TESTS }, to: { dependencyTypes: ['core'] } },
    forbid('server-leaves-app', '^server/', '^app/'),
    forbid('app-leaves-server', '^app/', '^server/'),
    forbid('zod-stays-out-of-the-app', '^(app|core/rules)/', '^core/contract/|node_modules/zod/', AT_RUN_TIME),
    forbid('plumbing-leaves-features', '^server/(db|gateways)/', '^server/(features|http)/', AT_RUN_TIME),
    forbid('hooks-leave-screens', '^app/(hooks|contexts|components)/', '^app/(screens|navigation)/', AT_RUN_TIME),
    forbid(
      'services-hold-no-react',
      '^app/(services|repositories)/',
      '^app/(screens|navigation|hooks|contexts|components)/|node_modules/react/'
    ),
    forbid('repositories-leave-services', '^app/repositories/', '^app/services/', AT_RUN_TIME),
    forbid('source-leaves-tests', '^(core|server|app)/', TESTS),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
