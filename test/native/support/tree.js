// What a browser forgives in a tree, and a phone does not.
import { readFileSync } from 'node:fs';

const declarations = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility'),
  'utf8',
);
const ROLES = /export type Role =([^;]+);/.exec(declarations)[1].match(/\w+/g);

/** `node` is a rendered tree as JSON. */
export function faultsIn(node, parent) {
  if (Array.isArray(node)) return node.flatMap((child) => faultsIn(child, parent));
  if (typeof node === 'string')
    return parent.type === 'Text' ? [] : [`"${node}" stands in a ${parent.type}, outside Text`];
  const { role, className, contentContainerClassName } = node.props;
  const unread = className ?? contentContainerClassName;
  return [
    role && !ROLES.includes(role) && `React Native has no role "${role}"`,
    unread && `NativeWind did not read "${unread}" on a ${node.type}`,
    ...faultsIn(node.children ?? [], node),
  ].filter(Boolean);
}
