name: Install Maestro
description: Puts Maestro on the PATH, with the Java that it needs
runs:
  using: composite
  steps:
    - uses: actions/setup-java@v5
      with:
        distribution: temurin
        java-version: '17'
    # The newest release, since the runners' simulators move on too.
    - run: |
        cd "$RUNNER_TEMP"
        curl --fail --silent --show-error --location --remote-name \
          https://github.com/mobile-dev-inc/maestro/releases/latest/download/maestro.zip
        unzip -q maestro.zip
        echo "$RUNNER_TEMP/maestro/bin" >> "$GITHUB_PATH"
      shell: bash
