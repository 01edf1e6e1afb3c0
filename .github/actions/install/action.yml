name: Install
description: Installs Node and the locked packages, and applies the patches
inputs:
  node-version:
    description: React Native needs 22.13 or newer
    default: '22'
runs:
  using: composite
  steps:
    - uses: actions/setup-node@v7
      with:
        node-version: ${{ inputs.node-version }}
        cache: npm
    # With its scripts, this would also build the desktop app.
    - run: npm ci --ignore-scripts && npx patch-package --error-on-fail
      shell: bash
