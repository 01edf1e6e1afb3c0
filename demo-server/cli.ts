import { parseArgs } from 'node:util'
import { ACCOUNTS, DEMO_ACCOUNT, startStandIn } from '.'

const USAGE = `Usage: tsx demo-server/cli.ts [--port N] [--books N] [--episodes N] [--seed N] [--mixed] [--openid] [--token-sec N]
Without --books or --episodes it serves the demo library.`

function wholeNumber(name: string, text: string | undefined): number | undefined {
  if (text !== undefined && !/^\d+$/.test(text))
    throw new Error(`--${name} must be a whole number, not "${text}"`)
  return text === undefined ? undefined : Number(text)
}

async function main(): Promise<void> {
  const number = { type: 'string' } as const
  const flag = { type: 'boolean' } as const
  const { values } = parseArgs({
    options: {
      port: number,
      books: number,
      episodes: number,
      seed: number,
      'token-sec': number,
      mixed: flag,
      openid: flag,
      help: flag,
    },
  })
  if (values.help) return console.log(USAGE)
  const books = wholeNumber('books', values.books)
  const episodes = wholeNumber('episodes', values.episodes)
  const isDemo = books === undefined && episodes === undefined
  const server = await startStandIn({
    port: wholeNumber('port', values.port),
    accessTokenSec: wholeNumber('token-sec', values['token-sec']),
    authMethods: values.openid ? ['local', 'openid'] : ['local'],
    openIdRedirects: ['*'],
    library: isDemo
      ? 'demo'
      : {
          books,
          shows: episodes ? [{ title: 'Field Margins', author: 'Hedgerow Sound', episodes }] : [],
          seed: wholeNumber('seed', values.seed),
          script: values.mixed ? 'mixed' : 'latin',
          longNames: values.mixed,
        },
  })
  console.log(server.url)
  for (const { username, password } of isDemo ? [DEMO_ACCOUNT] : Object.values(ACCOUNTS)) {
    console.log(`Sign in as "${username}" with the password "${password}"`)
  }
}

main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`)
  process.exitCode = 1
})
