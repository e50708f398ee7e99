<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/branding/logo.svg. -->
<resources>
    <string name="logo_ring_path" translatable="false">M25,54 a29,29 0 1 0 58,0 a29,29 0 1 0 -58,0 z</string>
    <string name="logo_disc_path" translatable="false">M28.5,54 a25.5,25.5 0 1 0 51,0 a25.5,25.5 0 1 0 -51,0 z</string>
    <string name="logo_bus_path" translatable="false">M47,41 h14 a4,4 0 0 1 4,4 v16.5 a2.5,2.5 0 0 1 -2.5,2.5 h-17 a2.5,2.5 0 0 1 -2.5,-2.5 v-16.5 a4,4 0 0 1 4,-4 z M43,53 h22 M51,45.5 h6 M43,46.5 l-3.5,1.5 v2 M65,46.5 l3.5,1.5 v2 M47.8,58.5 h1 M59.2,58.5 h1 M46.5,64 v3.2 M61.5,64 v3.2</string>
</resources>
