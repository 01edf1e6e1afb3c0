import { expect, test } from 'vitest'
import { looksLikeMedia } from './looks-like-media'

const bytes = (text: string) => Buffer.from(text, 'latin1')

test.each([
  ['a tagged MP3', 'ID3\x04\0\0'],
  ['a bare MP3 frame', '\xff\xfb\x90\x64UUUUUUUU'],
  ['an MP3 after padding', '\0\0\0\0'],
  ['MP4', '\0\0\0 ftypM4A '],
  ['Ogg', 'OggS\0\x02'],
  ['FLAC', 'fLaC\0\0\0"'],
  ['Matroska', '\x1aE\xdf\xa3'],
  ['WMA', '0&\xb2u\x8ef\xcf\x11'],
  ['PNG', '\x89PNG\r\n\x1a\n'],
])('%s is media', (_, head) => expect(looksLikeMedia(bytes(head))).toBe(true))

test.each([
  ['a web page', '\r\n\t<!DOCTYPE html>'],
  ['a page with a byte order mark', '\xef\xbb\xbf<html>'],
  ['JSON', '{"error":"Unauthorized"}'],
  ['plain text', 'Zugriff f\xc3\xbcr G\xc3\xa4ste gesperrt'],
  ['an empty file', ''],
])('%s is not', (_, head) => expect(looksLikeMedia(bytes(head))).toBe(false))
