/** A service may call the services of the modules after its own in this list. */
const MODULE_ORDER = [
  'moderation',
  'account-lifecycle',
  'blocks',
  'auth',
  'gifts',
  'subscriptions',
  'wallet',
  'live',
  'battles',
  'calls',
  'messaging',
  'feed-controls',
  'feed',
  'discovery',
  'analytics',
  'shop',
  'stories',
  'sharing',
  'comments',
  'videos',
  'rendering',
  'sounds',
  'ranking',
  'follows',
  'users',
  'rooms',
  'notices',
  'notifications',
  'ledger',
  'uploads',
  'media',
  'audit',
  'blocked-terms',
  'access',
];

const moduleOrderRules = MODULE_ORDER.slice(1).map((moduleName, index) => ({
  name: `module-order-${moduleName}`,
  from: { path: `/modules/${moduleName}/`, pathNot: '\\.test\\.ts$' },
  to: { path: `/modules/(${MODULE_ORDER.slice(0, index + 1).join('|')})/.*\\.service\\.ts$` },
}));

module.exports = {
  forbidden: [
    { name: 'no-cycle', from: {}, to: { circular: true } },
    {
      name: 'apps-are-independent',
      from: { path: '^apps/([^/]+)/', pathNot: '/test/|\\.test\\.tsx?$' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'packages-are-portable',
      from: { path: '^packages/', pathNot: '\\.test\\.ts$' },
      to: { path: '^apps/|node_modules/(react|expo)' },
    },
    {
      name: 'packages-import-no-node',
      from: { path: '^packages/', pathNot: '\\.test\\.ts$' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'src-imports-no-dev-or-test',
      from: { path: '^apps/[^/]+/src/', pathNot: '\\.test\\.tsx?$' },
      to: { path: '^apps/[^/]+/(dev|test)/' },
    },
    { name: 'repositories-import-no-service', from: { path: '\\.repository\\.ts$' }, to: { path: '\\.service\\.ts$' } },
    ...moduleOrderRules,
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/.*/(dist|\\.expo|ios|android)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
