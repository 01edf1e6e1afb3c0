import { createContext, useContext } from 'react'

export interface Question {
  title: string
  message?: string
  /** The word on the button that goes ahead. */
  confirm: string
  cancel?: string
  danger?: boolean
}

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false)

export const useConfirm = () => useContext(ConfirmContext)
