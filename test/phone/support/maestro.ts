import { readFileSync } from 'node:fs'
import { fireEvent, screen } from '@testing-library/react-native'
import { parseAllDocuments } from 'yaml'

/** As Maestro looks: a pattern for a whole label or text, in any case. */
function find(name: string) {
  const pattern = new RegExp(`^(?:${name})$`, 'is')
  return [...screen.queryAllByLabelText(pattern), ...screen.queryAllByText(pattern)][0]
}

/** Carries out a Maestro flow on the simulated phone, so that a renamed control fails here first. */
export async function runMaestroFlow(phone, path: string, values: Record<string, string>) {
  const text = readFileSync(path, 'utf8').replace(/\$\{(\w+)\}/g, (_, name) => values[name])
  const steps = parseAllDocuments(text)[1].toJS()
  let tapped = null

  async function waitFor(name: string) {
    await phone
      .until(() => find(name), 20)
      .catch(() => {
        const shown = screen.queryAllByText(/./).map(({ children }) => children.join(''))
        throw new Error(`${path} finds no "${name}" among: ${shown.join(' | ')}`)
      })
    return find(name)
  }

  const commands = {
    async launchApp({ stopApp = true } = {}) {
      await phone.unlock()
      if (stopApp) await phone.restart('/')
    },
    async tapOn(target) {
      // Only the system's own dialogs are optional.
      if (!target.optional) await fireEvent.press((tapped = await waitFor(target)))
    },
    inputText: (typed: string) => fireEvent.changeText(tapped, typed),
    pressKey: (key: string) => ({ Home: phone.lock, Enter: () => fireEvent(tapped, 'submitEditing') })[key](),
    assertVisible: waitFor,
    extendedWaitUntil: ({ visible }) => waitFor(visible),
  }

  for (const step of steps) {
    const [name, argument] = typeof step === 'string' ? [step] : Object.entries(step)[0]
    await commands[name](argument)
    await phone.wait(0.25)
  }
}
