import { ExplainedError } from '../errors'
import { browserCommand, launch } from './programs'

/** The command that opens an address also opens a file, in the program that the system has for its type. */
export async function openInViewer(file: string): Promise<void> {
  if (!(await launch(browserCommand(file)))) throw new ExplainedError('No program opened the document.')
}
