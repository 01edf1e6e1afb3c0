export default {
  voiceBoost: { title: 'Stimme verstärken', detail: 'Macht leise Stimmen lauter' },
  shortSilences: { title: 'Pausen kürzen', detail: 'Spielt lange Sprechpausen schneller ab' },
  timeSaved: 'Gekürzte Pausen haben dir auf diesem Gerät {{time}} gespart.',
  skips: {
    title: 'Intro und Outro überspringen',
    skipStartSec: 'Am Anfang überspringen',
    skipEndSec: 'Am Ende überspringen',
    none: 'Aus',
    less: '{{label}}: weniger',
    more: '{{label}}: mehr',
    hint: 'Gilt für jede Folge dieses Podcasts. Du kannst weiterhin an diese Stellen spulen.',
  },
}
