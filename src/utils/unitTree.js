/** Units in the order of their tree. Each gains its `depth`, and `branch`: its id and all those under it. */
export function unitTree(units) {
  const ids = new Set(units.map(({ id }) => id));

  function grow(unit, depth) {
    const below = units
      .filter(({ parent_id }) => parent_id === unit.id)
      .flatMap((child) => grow(child, depth + 1));
    return [{ ...unit, depth, branch: [unit.id, ...below.map(({ id }) => id)] }, ...below];
  }
  return units.filter(({ parent_id }) => !ids.has(parent_id)).flatMap((root) => grow(root, 0));
}

export const indentOf = ({ depth }) => ({ marginLeft: Math.min(depth, 4) * 18 });
