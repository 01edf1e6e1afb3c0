import { useState } from 'react'
import { OPML_LIMITS, type OpmlProblem } from '@/core/podcasts/opml/read-opml'
import type { ShowImport } from '@/core/podcasts/opml/import-shows'
import { pickFile } from '@/ui'

/** Has the user choose a file, and lists its shows in `job`. */
export function useOpmlFile(job: ShowImport) {
  const [isReading, setReading] = useState(false)
  const [problem, setProblem] = useState<OpmlProblem | 'unreadable' | null>(null)

  async function read() {
    const file = await pickFile()
    if (!file) return null
    if (file.size > OPML_LIMITS.bytes) return 'too-large'
    setReading(true)
    return job.open(new Uint8Array(await file.arrayBuffer()))
  }

  async function choose() {
    setProblem(await read().catch(() => 'unreadable' as const))
    setReading(false)
  }

  return { isReading, problem, choose: () => void choose() }
}
