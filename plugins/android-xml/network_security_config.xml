<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <!-- Home servers use plain http, which the app warns about, or an authority that their owner installed. -->
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
