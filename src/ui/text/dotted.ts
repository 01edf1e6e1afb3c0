/** Facts in one line. Those that are absent leave no gap. */
export const dotted = (...facts: (string | false | null | undefined)[]) => facts.filter(Boolean).join(' · ')
