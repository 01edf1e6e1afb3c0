/** A change to one row, already visible to readers, that its transaction will commit or undo. */
export interface PendingChange {
  undo(): void
  /** Queues the row's save, and returns who must hear of it. */
  commit(): Iterable<() => void>
}

export interface Transactions {
  /** Undoes what `change` did if it throws. Inside another transaction, it undoes only its own part. */
  run<Result>(change: () => Result): Result
  /** Only inside `run`. */
  record(change: PendingChange): void
}

export function createTransactions(): Transactions {
  const pending: PendingChange[] = []
  const dueListeners = new Set<() => void>()
  let depth = 0

  function commit() {
    for (const change of pending.splice(0)) {
      for (const listener of change.commit()) dueListeners.add(listener)
    }
    // A listener may write, which commits and drains this same set.
    for (const listener of dueListeners) {
      dueListeners.delete(listener)
      listener()
    }
  }

  return {
    record: (change) => void pending.push(change),
    run(change) {
      const earlierCount = pending.length
      let result
      depth++
      try {
        result = change()
      } catch (error) {
        for (const made of pending.splice(earlierCount).reverse()) made.undo()
        throw error
      } finally {
        depth--
      }
      if (depth === 0) commit()
      return result
    },
  }
}
