export default {
  minutes: {
    label: 'Other number of minutes',
    start: 'Start',
    refused: 'Enter a number from 1 to {{most}}.',
  },
  again: {
    byShake:
      'Still awake when it fades? Shake the phone or press your headset’s button, and the timer runs again.',
    byKey: 'Still awake when it fades? Press your headset’s button or a media key, and the timer runs again.',
  },
  ranOut: 'Playback ended before the sleep timer did. You set it in “{{title}}”.',
  drift: {
    title: 'Where did I drift off?',
    question: 'Remember this?',
    count: 'Sample {{number}} of {{total}}',
    waiting: 'Loading',
    playing: 'Playing',
    yes: 'Yes',
    no: 'No',
    back: 'Back',
    replay: 'Play again',
    leftOut: '“{{title}}” has no audio on the server any more, so it is left out.',
    found: 'Found it',
    foundHint: 'You drifted off in the minute after this.',
    play: 'Play from {{time}}',
  },
}
