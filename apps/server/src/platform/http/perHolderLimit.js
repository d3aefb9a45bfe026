/** Something scarce in this process, `total` of it, of which no holder may have more than a share. */
export function createPerHolderLimit(total) {
  const heldBy = new Map();
  let free = total;

  function change(holder, amount) {
    const held = (heldBy.get(holder) ?? 0) + amount;
    free -= amount;
    if (held === 0) heldBy.delete(holder);
    else heldBy.set(holder, held);
  }

  return {
    /** Gives the function that gives it back, or null if it is not to be had. */
    take(holder, amount, share) {
      if (amount > free || (heldBy.get(holder) ?? 0) + amount > share) return null;
      change(holder, amount);
      return () => change(holder, -amount);
    },
  };
}
