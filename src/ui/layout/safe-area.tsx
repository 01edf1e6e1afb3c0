import type { ReactNode } from 'react'

/** On a phone the router measures the insets. */
export const SafeArea = ({ children }: { children: ReactNode }) => children
