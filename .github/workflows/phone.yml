name: Phone

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

env:
  EXPO_NO_TELEMETRY: '1'
  MAESTRO_CLI_NO_ANALYTICS: '1'
  MAESTRO_DRIVER_STARTUP_TIMEOUT: '300000'

jobs:
  android:
    strategy:
      fail-fast: false
      matrix:
        car: ['0', '1']
    env:
      CAR: ${{ matrix.car }}
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v7
      - uses: ./.github/actions/install
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: '17'
      - run: npm run android -- --generate-only
      # For phones, and for the emulator. Expo's template signs it with its debug key.
      - run: >-
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a,x86_64
          "-Dorg.gradle.jvmargs=-Xmx6g -XX:MaxMetaspaceSize=1g"
        working-directory: android
      - uses: actions/upload-artifact@v7
        with:
          name: ${{ matrix.car == '1' && 'android-apk-car' || 'android-apk' }}
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  android-flows:
    needs: android
    # The default build is tested even when the one with the car screen has failed.
    if: ${{ !cancelled() }}
    runs-on: ubuntu-24.04
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v7
      - uses: ./.github/actions/install
      - uses: ./.github/actions/install-maestro
      - uses: actions/download-artifact@v7
        with:
          name: android-apk
      - name: Let the emulator use the processor's virtualisation
        run: sudo chmod 666 /dev/kvm
      - uses: reactivecircus/android-emulator-runner@v2
        with:
          api-level: 35
          arch: x86_64
          profile: pixel_6
          script: adb install app-release.apk && npm run test:device -- android
      - uses: actions/upload-artifact@v7
        if: failure()
        with:
          name: android-flows
          path: test-results/device
          include-hidden-files: true

  ios:
    strategy:
      fail-fast: false
      matrix:
        car: ['0', '1']
    env:
      CAR: ${{ matrix.car }}
    runs-on: macos-26
    timeout-minutes: 120
    steps:
      - uses: actions/checkout@v7
      - uses: ./.github/actions/install
      - run: npm run ios -- --generate-only
      - run: pod install
        working-directory: ios
      # Signing stays on: a simulator needs no account for it, and the keychain refuses an unsigned app.
      - run: >-
          xcodebuild -quiet -workspace AudiobookClient.xcworkspace -scheme AudiobookClient
          -configuration Release -destination 'generic/platform=iOS Simulator'
          -derivedDataPath "$RUNNER_TEMP/build" ARCHS=arm64 build
        working-directory: ios
      - uses: ./.github/actions/install-maestro
      - run: |
          xcrun simctl bootstatus 'iPhone 17' -b
          xcrun simctl install booted "$RUNNER_TEMP/build/Build/Products/Release-iphonesimulator/AudiobookClient.app"
      - run: npm run test:device -- ios
      - uses: actions/upload-artifact@v7
        if: failure()
        with:
          name: ios-flows-car-${{ matrix.car }}
          path: test-results/device
          include-hidden-files: true
