export const gainOf = (db: number) => 10 ** (db / 20)
export const powerOf = (db: number) => 10 ** (db / 10)
export const dbOfPower = (power: number) => 10 * Math.log10(power)
