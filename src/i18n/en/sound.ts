export default {
  voiceBoost: { title: 'Voice boost', detail: 'Makes quiet voices louder' },
  shortSilences: { title: 'Shorter silences', detail: 'Hurries through long pauses' },
  timeSaved: 'Shorter silences have saved you {{time}} on this device.',
  skips: {
    title: 'Skip intro and outro',
    skipStartSec: 'Skip at the start',
    skipEndSec: 'Skip at the end',
    none: 'Off',
    less: '{{label}}: less',
    more: '{{label}}: more',
    hint: 'For every episode of this podcast. You can still scrub to these parts.',
  },
}
