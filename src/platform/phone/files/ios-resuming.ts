import type { Clock } from '@/core/ports'
import { hasLastingSecret } from '../lasting-secret'
import { createInAppTasks, InAppTask } from './in-app-task'
import { createPartFileResuming } from './part-file-resuming'
import type { Resuming, Task } from './resuming'
import { createSessionResuming } from './session-resuming'

/** The system downloads in the background, unless that would give it a lasting secret. Then the app does. */
export function createIosResuming(clock: Clock): Resuming {
  const session = createSessionResuming(clock)
  const inApp = createPartFileResuming(createInAppTasks(clock))
  const resumingOf = (task: Task | null) => (task === null || task instanceof InAppTask ? inApp : session)

  return {
    isWhole: inApp.isWhole,
    check: (path, source) => (hasLastingSecret(source) ? inApp : session).check(path, source),
    async start(transfer, source, watch) {
      const [chosen, other] = hasLastingSecret(source) ? [inApp, session] : [session, inApp]
      await other.forget(transfer.path)
      return chosen.start(transfer, source, watch)
    },
    pause: (path, task) => resumingOf(task).pause(path, task),
    adopt: session.adopt,
    began: (path, reply, task) => resumingOf(task).began(path, reply, task),
    list(folder, running) {
      const files = [
        ...session.list(folder, running).filter(({ isFinished }) => !isFinished),
        ...inApp.list(folder, running),
      ]
      return [...new Map(files.map((file) => [file.name, file])).values()]
    },
    finish: (path, task) => resumingOf(task).finish(path, task),
    ended: session.ended,
    async forget(path) {
      await Promise.all([session.forget(path), inApp.forget(path)])
    },
  }
}
