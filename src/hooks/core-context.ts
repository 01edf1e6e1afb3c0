import { createContext, use } from 'react'
import type { Core } from '@/core/create-core'

export const CoreContext = createContext<Core | null>(null)

export function useCore(): Core {
  const core = use(CoreContext)
  if (!core) throw new Error('useCore needs a CoreContext above it')
  return core
}
