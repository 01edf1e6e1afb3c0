import { requireOptionalNativeModule } from 'expo'

/** modules/optional/car-screen. Data crosses as JSON. */
export interface CarModule {
  addListener(name: 'eventsWaiting', listener: () => void): unknown
  takeEvents(): Promise<string[]>
  showTabs(json: string): Promise<void>
  /** iOS only, as is the one below. */
  wait(delayMs: number): Promise<void>
  answer(problem: string | null, dismissLabel: string | null): Promise<void>
  /** Android only, as are the two below. */
  showItem(json: string): Promise<void>
  showState(json: string): Promise<void>
  startTask(): Promise<void>
}

export const findCarModule = () => requireOptionalNativeModule<CarModule>('CarScreen')
