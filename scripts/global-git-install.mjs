import { existsSync, mkdirSync, readdirSync, realpathSync, renameSync, unlinkSync } from 'node:fs'
import { join } from 'node:path'

/**
 * For `npm install --global <git URL>`, npm prepares a temporary clone with an inner install that wrongly
 * inherits --global. That one moves our new folder aside and links the clone in its place, and the link dangles
 * once the clone is deleted. This puts the folder back, and touches nothing but a link to this very clone.
 */
export function undoLinkToClone(cloneDir, env = process.env) {
  const { _PACOTE_NO_PREPARE_: isInner, npm_config_global_prefix: prefix, npm_package_name: name } = env
  if (!isInner || !prefix || !name) return
  const modules = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules')
  const installed = join(modules, name)
  if (!existsSync(installed) || realpathSync(installed) !== realpathSync(cloneDir)) return
  unlinkSync(installed)
  const aside = readdirSync(modules).find((entry) => entry.replace(/-\w{8}$/, '') === `.${name}`)
  if (aside) renameSync(join(modules, aside), installed)
  else mkdirSync(installed)
}
