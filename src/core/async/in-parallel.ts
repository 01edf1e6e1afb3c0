/** Runs jobs in order, so many at a time, until one gives a result. Those under way are awaited. */
export async function firstResultOf<Input, Result>(
  inputs: readonly Input[],
  atOnce: number,
  job: (input: Input) => Promise<Result | null>,
): Promise<Result | null> {
  const waiting = [...inputs]
  const results: Result[] = []
  async function work() {
    for (let input = waiting.shift(); input !== undefined && results.length === 0; input = waiting.shift()) {
      const result = await job(input)
      if (result !== null) results.push(result)
    }
  }
  await Promise.all(Array.from({ length: Math.min(atOnce, inputs.length) }, work))
  return results[0] ?? null
}
