// Usage: npm run simulate -- FIRST_SEED COUNT. With ABS_URL and an admin account, it runs against that server.
import { realBackend, standInBackend } from './backends'
import { simulate } from './simulate'

const [firstSeed = 1, count = 1000] = process.argv.slice(2).map(Number)
const { ABS_URL, ABS_ADMIN_USERNAME = 'admin', ABS_ADMIN_PASSWORD = 'admin' } = process.env
const backend = ABS_URL
  ? realBackend(ABS_URL, { username: ABS_ADMIN_USERNAME, password: ABS_ADMIN_PASSWORD })
  : standInBackend

async function main() {
  let failed = 0
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    await simulate(seed, backend, ABS_URL ? Date.now() : undefined).catch((error) => {
      failed++
      console.log(`Seed ${seed}: ${error.message}`)
    })
  }
  console.log(`${count - failed} passed, ${failed} failed`)
  process.exit(failed > 0 ? 1 : 0)
}

void main()
