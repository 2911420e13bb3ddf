packages:
  - Locales
  - Protocol
  - Scripting
  - Engine
  - Mobile
  - Desktop
  - Benchmarks

saveExact: true

allowBuilds:
  "@shopify/react-native-skia": true
  esbuild: false

overrides:
  "@react-native/metro-config": 0.86.3

# These expect Node's own modules, which a phone lacks.
packageExtensions:
  iconv-lite@0.7.4:
    dependencies:
      string_decoder: 1.4.0
  safer-buffer:
    dependencies:
      buffer: 6.0.3

patchedDependencies:
  "@shopify/flash-list@2.0.2": patches/@shopify__flash-list@2.0.2.patch
  expo-sqlite@57.0.7: patches/expo-sqlite@57.0.7.patch
  fengari@0.1.5: patches/fengari@0.1.5.patch
  react-native-tcp-socket@6.4.3: patches/react-native-tcp-socket@6.4.3.patch
