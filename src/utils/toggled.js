/** The list with an item taken out if it was in, and added if it was not. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
