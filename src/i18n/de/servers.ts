export default {
  welcome: {
    tagline: 'Dein eigenes Regal mit Hörbüchern und Podcasts.',
    title: 'Willkommen',
    lead: 'Verbinde dich mit deinem Audiobookshelf-Server.',
    demo: 'Demo ausprobieren',
  },
  addServer: 'Server hinzufügen',
  signInAgain: {
    title: 'Erneut anmelden',
    lead: 'Du bist von {{label}} abgemeldet. Downloads und ungesendeter Fortschritt bleiben erhalten.',
  },
  signIn: 'Anmelden',
  connect: 'Verbinden',
  connectAnyway: 'Trotzdem verbinden',
  openId: 'Mit SSO anmelden',
  openIdOnly: 'Dieser Server nutzt Single Sign-on. Du meldest dich im Browser an.',
  openIdWaiting: 'Schließe die Anmeldung im Browser ab.',
  moreOptions: 'Mehr Optionen',
  fewerOptions: 'Weniger Optionen',
  useApiKey: 'API-Schlüssel verwenden',
  field: {
    address: 'Serveradresse',
    addressExample: 'buecher.example.org',
    secondAddress: 'Zweite Adresse',
    secondAddressHint:
      'Optional. Ein anderer Weg zum selben Server, etwa seine Adresse zu Hause. Die App nimmt die, die antwortet.',
    label: 'Bezeichnung',
    optional: 'Optional',
    username: 'Benutzername',
    password: 'Passwort',
    apiKey: 'API-Schlüssel',
    apiKeyHint: 'Schlüssel erstellt der Admin des Servers unter Einstellungen, API-Schlüssel.',
    usernameMissing: 'Gib deinen Benutzernamen ein.',
  },
  headers: {
    title: 'Eigene Header',
    hint: 'Für einen Proxy, der sie verlangt. Sie werden geheim gespeichert und nur an diesen Server gesendet.',
    name: 'Name von Header {{number}}',
    value: 'Wert von Header {{number}}',
    remove: 'Header {{number}} entfernen',
    add: 'Header hinzufügen',
    onlyFor: 'Nur für {{address}}',
    unreadable:
      'Die Header ließen sich nicht aus dem Schlüsselbund lesen. Entsperre ihn und versuche es erneut.',
  },
  noKeychain: {
    title: 'Kein Schlüsselbund auf diesem Computer',
    detail: 'Deine Anmeldung gilt, bis du die App beendest. Downloads und Fortschritt bleiben erhalten.',
  },
  plainHttp: {
    title: 'Diese Verbindung ist nicht verschlüsselt',
    detail:
      '{{address}} nutzt einfaches http. Andere im Netz könnten dein Passwort mitlesen. Fahre nur in einem Netz fort, dem du vertraust.',
    fallback:
      '{{address}} nutzt einfaches http, und die App probiert die Adresse in jedem Netz von selbst. Anderswo kann dort ein fremder Rechner stehen. Geheimes geht deshalb erst dorthin, wenn er sich als dein Server ausgewiesen hat. Andere im Netz können trotzdem mitlesen. Ist die andere Adresse https, gehen Passwort und dauerhafte Anmeldung nur dorthin.',
  },
  unproven: {
    title: 'Ist das dein Server?',
    short: '{{address}} hat das nicht gezeigt. Es wurde nichts Geheimes gesendet.',
    detail:
      '{{address}} nutzt einfaches http und konnte keines deiner Cover zeigen. Das kommt nach einer Neuinstallation oder einem Update dieser App vor, bei einem Server ohne Cover oder hinter einem Proxy. Unterwegs kann es ein fremder Rechner sein, der deine Anmeldung erhielte. Verbinde dich nur im Netz deines Servers.',
  },
  alreadySaved: {
    title: 'Das sieht aus wie {{label}}, und der ist schon gespeichert',
    detail:
      'Mit einer zweiten Adresse bleiben Downloads und Fortschritt an einem Ort. Füge ihn nur dann getrennt hinzu, wenn es ein anderer Server aus einer Sicherung ist.',
    replaces: 'Sie ersetzt {{address}}.',
    join: 'Als zweite Adresse nutzen',
    keepApart: 'Getrennt hinzufügen',
  },
  discard: { title: 'Eingaben verwerfen?', confirm: 'Verwerfen', cancel: 'Weiter bearbeiten' },
  list: {
    title: 'Server',
    active: 'Aktiv',
    inUse: 'In Gebrauch',
    demo: 'Demo-Bibliothek auf diesem Computer',
    edit: '{{label}} bearbeiten',
    delete: '{{label}} löschen',
    switching: 'Wechsel zu {{label}}',
  },
  remove: {
    title: '{{label}} löschen?',
    warning: 'Downloads von diesem Server werden ebenfalls entfernt. Auf dem Server wird nichts gelöscht.',
    unsent_one: '{{count}} Änderung hat den Server noch nicht erreicht und kann verloren gehen.',
    unsent_other: '{{count}} Änderungen haben den Server noch nicht erreicht und können verloren gehen.',
  },
  edit: {
    title: 'Server bearbeiten',
    saveAnyway: 'Trotzdem speichern',
    unreachable:
      '{{address}} antwortet von hier aus nicht. Gilt die Adresse nur in einem anderen Netz, etwa zu Hause, schreibe sie mit http:// oder https:// und speichere trotzdem.',
    saved: 'Server gespeichert',
    gone: 'Dieser Server ist nicht mehr gespeichert.',
    account: 'Konto',
    version: 'Serverversion',
    signOut: 'Abmelden',
    signOutDetail: 'Downloads und ungesendeter Fortschritt bleiben',
    signOutQuestion: 'Von {{label}} abmelden?',
    signedOut: 'Abgemeldet',
    signedOutHere: 'Auf diesem Gerät abgemeldet. Der Server erfährt es, sobald er wieder antwortet.',
  },
  status: {
    online: 'Verbunden',
    offline: 'Offline',
    unreachable: 'Server nicht erreichbar',
    'signed-out': 'Abgemeldet',
  },
  keptForLater: 'Downloads spielen weiter, dein Fortschritt wird später synchronisiert.',
  failure: {
    unreachable: 'Server nicht erreichbar',
    offline: { title: 'Offline', detail: 'Dieses Gerät hat keine Netzverbindung.' },
    signedOut: { title: 'Abgemeldet', detail: 'Melde dich erneut an, um den Server zu erreichen.' },
    forbidden: { title: 'Nicht erlaubt', detail: 'Deinem Konto fehlt die Berechtigung dafür.' },
    missing: { title: 'Nicht gefunden', detail: 'Der Server hat das nicht mehr.' },
    shape: {
      title: 'Unerwartete Antwort',
      detail: 'Der Server hat etwas gesendet, das die App nicht lesen kann.',
    },
    cancelled: { title: 'Abgebrochen', detail: 'Die Anfrage wurde gestoppt.' },
    error: { title: 'Serverfehler', detail: 'Der Server hat mit Fehler {{status}} geantwortet.' },
    tooLarge: {
      title: 'Antwort zu groß',
      detail: 'Der Server hat mehr als die erlaubten {{limit}} auf einmal gesendet.',
    },
    tooMany: {
      title: 'Zu viele Versuche',
      detail: 'Warte ein paar Minuten und versuche es erneut.',
      wait_one: 'Versuche es in {{count}} Minute erneut.',
      wait_other: 'Versuche es in {{count}} Minuten erneut.',
    },
  },
  cause: {
    'name-not-found': 'Dieser Name wurde nicht gefunden. Prüfe die Adresse.',
    refused: 'Die Verbindung wurde abgelehnt. Prüfe den Port und ob der Server läuft.',
    'timed-out': 'Die Verbindung hat zu lange gedauert.',
    certificate:
      'Dieses Gerät vertraut dem Zertifikat des Servers nicht. Prüfe, ob es für diesen Namen gültig ist, oder füge seine Zertifizierungsstelle im System hinzu.',
    unproven: 'Unter seiner http-Adresse antwortet etwas, das sich nicht als dein Server ausgewiesen hat.',
    busy: 'Der Server hat die Anmeldung nicht erneuert. Das kommt vor, wenn er beschäftigt ist. Neuer Versuch läuft.',
    other: 'Die Verbindung ist fehlgeschlagen.',
    gateway: 'Ein Proxy hat mit Fehler {{status}} geantwortet. Der Server dahinter läuft vielleicht nicht.',
    'web-page': 'Stattdessen hat eine Webseite geantwortet, etwa die Anmeldeseite eines Proxys.',
    'basic-auth':
      'Ein Proxy verlangt ein eigenes Passwort (HTTP Basic), das die App nicht senden kann. Lass ihn die App stattdessen per Header durchlassen.',
    redirect: 'Die Adresse leitet jetzt weiter, vielleicht zur Anmeldeseite eines Proxys.',
  },
  problem: {
    address: {
      empty: 'Gib die Adresse deines Servers ein.',
      malformed: 'Das ist keine Webadresse. Sie sieht aus wie buecher.example.org oder 192.168.1.20:13378.',
      'has-credentials': 'Lass Benutzername und Passwort in der Adresse weg.',
    },
    header: {
      name: '„{{name}}“ ist kein Header-Name. Nutze Buchstaben, Ziffern und Bindestriche.',
      reserved: '„{{name}}“ setzt die App selbst. Lass den Proxy einen anderen Header verlangen.',
      repeated: '„{{name}}“ steht zweimal da.',
      value: '„{{name}}“ braucht einen Wert mit bis zu {{length}} Zeichen, einzeilig und ohne Umlaute.',
      'too-many': 'Ein Server kann bis zu {{limit}} Header haben.',
    },
    moved: {
      title: 'Diese Adresse führt woandershin',
      detail: 'Sie leitet zu {{address}} weiter. Fahre nur fort, wenn das dein Server ist.',
      use: 'Diese Adresse nehmen',
    },
    notAServer: {
      title: 'Kein Hörbuchserver',
      'sign-in-page':
        'Ein Proxy hat abgelehnt oder seine Anmeldeseite gezeigt. Füge den verlangten Header hinzu oder lass ihn diese App durchlassen.',
      'redirect-to-http': 'Die Adresse leitet zu einfachem http weiter. Dem folgt die App nicht.',
      other: 'Unter dieser Adresse antwortet etwas anderes. Prüfe Port und Pfad.',
    },
    tooOld: {
      title: 'Dieser Server ist zu alt',
      detail: 'Die App braucht Audiobookshelf {{oldest}} oder neuer.',
      has: 'Dieser hat {{version}}.',
    },
    notSetUp: {
      title: 'Dieser Server ist noch nicht eingerichtet',
      detail: 'Öffne seine Adresse im Browser und lege das erste Konto an.',
    },
    httpsNeeded:
      'Zum Schutz deines Passworts läuft die Anmeldung nur über {{address}}, und diese Adresse antwortet gerade nicht.',
    headersRefused: '{{address}} weist die App mit diesen Headern ab. Prüfe Namen und Werte.',
    notOffered: 'Diese Art der Anmeldung bietet der Server nicht an.',
    wrongPassword: 'Benutzername oder Passwort falsch',
    wrongApiKey: 'Der Server nimmt diesen API-Schlüssel nicht an.',
    redirectNotAllowed: {
      title: 'Der Server erlaubt dieser App noch kein SSO',
      detail:
        'Sein Admin muss {{redirectUri}} unter Einstellungen, Authentifizierung zu den erlaubten mobilen Weiterleitungs-URIs hinzufügen.',
    },
    openIdFailed: {
      title: 'Single Sign-on wurde nicht abgeschlossen',
      detail:
        'Versuche es erneut. Klappt es weiterhin nicht, frag den Admin, ob dein Konto auf dem Server besteht.',
    },
    otherServer: {
      title: 'Dort antwortet ein anderer Server',
      detail: 'Er kennt dein Konto nicht. Füge ihn als neuen Server hinzu.',
    },
    notSaved: {
      title: 'Anmeldung nicht gespeichert',
      detail: 'Der Schlüsselbund hat abgelehnt. Entsperre ihn und versuche es erneut.',
    },
  },
}
