export default {
  welcome: {
    tagline: 'Your own shelf of audiobooks and podcasts.',
    title: 'Welcome',
    lead: 'Connect to your Audiobookshelf server.',
    demo: 'Try the demo',
  },
  addServer: 'Add Server',
  signInAgain: {
    title: 'Sign in again',
    lead: 'You are signed out of {{label}}. Your downloads and unsent progress are kept.',
  },
  signIn: 'Sign in',
  connect: 'Connect',
  connectAnyway: 'Connect anyway',
  openId: 'Sign in with SSO',
  openIdOnly: 'This server uses single sign-on. You sign in through your browser.',
  openIdWaiting: 'Finish signing in in your browser.',
  moreOptions: 'More options',
  fewerOptions: 'Fewer options',
  useApiKey: 'Use an API key',
  field: {
    address: 'Server address',
    addressExample: 'books.example.org',
    secondAddress: 'Second address',
    secondAddressHint:
      'Optional. Another way to the same server, such as its address at home. The app uses whichever answers.',
    label: 'Label',
    optional: 'Optional',
    username: 'Username',
    password: 'Password',
    apiKey: 'API key',
    apiKeyHint: 'The server’s admin creates keys under Settings, API Keys.',
    usernameMissing: 'Enter your username.',
  },
  headers: {
    title: 'Custom headers',
    hint: 'For a proxy that asks for them. They are kept as secrets and sent only to this server.',
    name: 'Header {{number}} name',
    value: 'Header {{number}} value',
    remove: 'Remove header {{number}}',
    add: 'Add header',
    onlyFor: 'Only for {{address}}',
    unreadable: 'The saved headers could not be read from the keychain. Unlock it and try again.',
  },
  noKeychain: {
    title: 'No keychain on this computer',
    detail: 'Your sign-in lasts until you quit the app. Downloads and progress are kept.',
  },
  plainHttp: {
    title: 'This connection is not encrypted',
    detail:
      '{{address}} uses plain http. Others on the network could read your password. Go on only on a network that you trust.',
    fallback:
      '{{address}} uses plain http, and the app will try it by itself on any network. Elsewhere that address can be a stranger’s machine, so it gets nothing secret until it has shown that it is your server. Others on the network can still read what is sent. If the other address is https, your password and lasting sign-in go only there.',
  },
  unproven: {
    title: 'Is this your server?',
    short: '{{address}} has not shown that it is, so nothing secret was sent.',
    detail:
      '{{address}} uses plain http and could not show one of your covers. That happens after a reinstall or an update of this app, with a server that has no covers, or behind a proxy. Away from home it can be a stranger’s machine, which would get your sign-in. Connect only on your server’s own network.',
  },
  alreadySaved: {
    title: 'This looks like {{label}}, which is already saved',
    detail:
      'As its second address, it keeps your downloads and progress in one place. Add it separately only if it is a different server, restored from a backup.',
    replaces: 'It takes the place of {{address}}.',
    join: 'Use as second address',
    keepApart: 'Add separately',
  },
  discard: { title: 'Discard what you typed?', confirm: 'Discard', cancel: 'Keep editing' },
  list: {
    title: 'Servers',
    active: 'Active',
    inUse: 'In use',
    demo: 'Demo library on this computer',
    edit: 'Edit {{label}}',
    delete: 'Delete {{label}}',
    switching: 'Switching to {{label}}',
  },
  remove: {
    title: 'Delete {{label}}?',
    warning: 'Downloads from this server will also be removed. Nothing is deleted on the server.',
    unsent_one: '{{count}} change has not reached the server yet and may be lost.',
    unsent_other: '{{count}} changes have not reached the server yet and may be lost.',
  },
  edit: {
    title: 'Edit Server',
    saveAnyway: 'Save anyway',
    unreachable:
      '{{address}} does not answer from here. If it works only on another network, such as at home, write it with http:// or https:// and save it anyway.',
    saved: 'Server saved',
    gone: 'This server is no longer saved.',
    account: 'Account',
    version: 'Server version',
    signOut: 'Sign out',
    signOutDetail: 'Keeps downloads and unsent progress',
    signOutQuestion: 'Sign out of {{label}}?',
    signedOut: 'Signed out',
    signedOutHere: 'Signed out on this device. The server will be told when it answers again.',
  },
  status: {
    online: 'Connected',
    offline: 'Offline',
    unreachable: 'Server not reachable',
    'signed-out': 'Signed out',
  },
  keptForLater: 'Downloads still play, and your progress syncs later.',
  failure: {
    unreachable: 'Server not reachable',
    offline: { title: 'Offline', detail: 'This device has no network connection.' },
    signedOut: { title: 'Signed out', detail: 'Sign in again to reach the server.' },
    forbidden: { title: 'Not allowed', detail: 'Your account lacks the permission for this.' },
    missing: { title: 'Not found', detail: 'The server no longer has this.' },
    shape: { title: 'Unexpected reply', detail: 'The server sent something that this app cannot read.' },
    cancelled: { title: 'Cancelled', detail: 'The request was stopped.' },
    error: { title: 'Server error', detail: 'The server answered with error {{status}}.' },
    tooLarge: {
      title: 'Reply too large',
      detail: 'The server sent more than the limit of {{limit}} at once.',
    },
    tooMany: {
      title: 'Too many attempts',
      detail: 'Wait a few minutes and try again.',
      wait_one: 'Try again in {{count}} minute.',
      wait_other: 'Try again in {{count}} minutes.',
    },
  },
  cause: {
    'name-not-found': 'That name was not found. Check the address.',
    refused: 'The connection was refused. Check the port, and that the server is running.',
    'timed-out': 'The connection timed out.',
    certificate:
      'This device does not trust the server’s certificate. Check that it is valid for this name, or add its authority to the system’s trusted ones.',
    unproven: 'Something answers at its plain-http address, but has not shown that it is your server.',
    busy: 'The server did not renew the sign-in, as happens while it is busy. Trying again.',
    other: 'The connection failed.',
    gateway: 'A proxy answered with error {{status}}. The server behind it may be down.',
    'web-page': 'A web page answered in its place, such as a proxy’s sign-in page.',
    'basic-auth':
      'A proxy asks for its own password (HTTP Basic), which this app cannot give. Have it let the app through by a custom header instead.',
    redirect: 'The address now redirects elsewhere, perhaps to a proxy’s sign-in page.',
  },
  problem: {
    address: {
      empty: 'Enter your server’s address.',
      malformed: 'That is not a web address. It looks like books.example.org or 192.168.1.20:13378.',
      'has-credentials': 'Leave the username and password out of the address.',
    },
    header: {
      name: '“{{name}}” is not a header name. Use letters, digits and hyphens.',
      reserved: 'The app sets “{{name}}” itself. Have the proxy ask for another header.',
      repeated: '“{{name}}” is there twice.',
      value: '“{{name}}” needs a value of up to {{length}} characters, on one line and without accents.',
      'too-many': 'A server can have up to {{limit}} headers.',
    },
    moved: {
      title: 'This address leads elsewhere',
      detail: 'It redirects to {{address}}. Go on only if that is your server.',
      use: 'Use that address',
    },
    notAServer: {
      title: 'Not an audiobook server',
      'sign-in-page':
        'A proxy’s sign-in page or refusal answered. Add the custom header that it asks for, or have it let this app through.',
      'redirect-to-http': 'The address redirects to plain http, which the app does not follow.',
      other: 'Something else answers at this address. Check the port and the path.',
    },
    tooOld: {
      title: 'This server is too old',
      detail: 'The app needs Audiobookshelf {{oldest}} or newer.',
      has: 'This one has {{version}}.',
    },
    notSetUp: {
      title: 'This server is not set up yet',
      detail: 'Open its address in a browser and create the first account.',
    },
    httpsNeeded:
      'To keep your password safe, this server is signed in to only at {{address}}, which does not answer now.',
    headersRefused: '{{address}} turns the app away with these headers. Check their names and values.',
    notOffered: 'This server does not offer that way to sign in.',
    wrongPassword: 'Wrong username or password',
    wrongApiKey: 'The server does not accept this API key.',
    redirectNotAllowed: {
      title: 'The server does not allow this app to use SSO yet',
      detail:
        'Its admin must add {{redirectUri}} to “Allowed Mobile Redirect URIs” under Settings, Authentication.',
    },
    openIdFailed: {
      title: 'Single sign-on did not finish',
      detail: 'Try again. If it keeps failing, ask the admin whether your account exists on the server.',
    },
    otherServer: {
      title: 'A different server answers there',
      detail: 'It does not know your account. Add it as a new server.',
    },
    notSaved: {
      title: 'Could not save the sign-in',
      detail: 'The keychain refused. Unlock it and try again.',
    },
  },
}
