import { expect, test } from 'vitest'
import { createLog, MAX_LINES } from './log'

const newLog = () => createLog({ nowMs: () => 0 })

test.each([
  'refused eyJhbGciOi.SECRET.c2ln',
  'authorization: Bearer SECRET',
  'GET /api/items/1/file/2?token=SECRET&x=1',
  '/auth/openid/callback?state=SECRET&code=SECRET&code_verifier=SECRET',
  '{"refreshToken":"SECRET","password":"a\\"SECRET"}',
  'https://ann:SECRET@books.example/',
  '/public/session/SECRET/track/1 and /hls/SECRET/output.m3u8',
])('the secret in %s is hidden', (line) => {
  const log = newLog()
  log.note('test', 'failed', new Error(line))
  expect(log.text()).toContain('[hidden]')
  expect(log.text()).not.toContain('SECRET')
})

test('a named secret is hidden wherever it turns up', () => {
  const log = newLog()
  log.hide(['open sesame'])
  log.note('test', 'Unexpected char in header value: open sesame')
  expect(log.text()).toMatch(/header value: \[hidden\]$/)
})

test('the log is bounded, and a repeated line takes one place', () => {
  const log = newLog()
  for (let line = 0; line < 2 * MAX_LINES; line++) log.note('test', `${line}\n${'x'.repeat(5000)}`)
  for (let line = 0; line < 1000; line++) log.note('test', 'still away')
  const lines = log.text().split('\n')
  expect(lines).toHaveLength(MAX_LINES)
  expect(lines.at(-1)).toMatch(/still away \(1000x\)$/)
  expect(Math.max(...lines.map((line) => line.length))).toBeLessThan(450)
})
