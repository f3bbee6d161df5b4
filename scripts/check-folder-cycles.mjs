// Fails if two neighbours in a folder import each other, however indirectly and even for a type. A subfolder counts as one neighbour.
// Reads dependency-cruiser's JSON from stdin: its own folder rule also counts a subfolder's import of a file beside it.
import { json } from 'node:stream/consumers';

// The app's layers are held by dependency-cruiser's own rules. Here it is the features inside two of them.
const SOURCE = /^(core|server|app\/(screens|services))\//;
const TESTS = /\.(test|system)\.tsx?$|\/testing\//;

/** The contract is checked by the rules' limits, and gives them its types. */
const isAllowed = ({ resolved, dependencyTypes }) => resolved.startsWith('core/contract/') && dependencyTypes.includes('type-only');

/** For each neighbour, those that it imports, each with one import as proof. */
const uses = new Map();
for (const { source, dependencies } of (await json(process.stdin)).modules) {
  if (!SOURCE.test(source) || TESTS.test(source)) continue;
  for (const { resolved } of dependencies.filter(dependency => SOURCE.test(dependency.resolved) && !isAllowed(dependency))) {
    const [from, to] = [source.split('/'), resolved.split('/')];
    const depth = from.findIndex((part, index) => part !== to[index]) + 1;
    const [user, used] = [from, to].map(parts => parts.slice(0, depth).join('/'));
    uses.set(user, (uses.get(user) ?? new Map()).set(used, `${source} → ${resolved}`));
  }
}

const cleared = new Set();
function visit(neighbour, path) {
  const start = path.findIndex(step => step.neighbour === neighbour);
  if (start >= 0) {
    console.error(['These imports form a cycle:', ...path.slice(start).map(step => step.proof)].join('\n  '));
    process.exitCode = 1;
  }
  if (start >= 0 || cleared.has(neighbour)) return;
  for (const [used, proof] of uses.get(neighbour) ?? []) visit(used, [...path, { neighbour, proof }]);
  cleared.add(neighbour);
}
for (const neighbour of uses.keys()) visit(neighbour, []);
