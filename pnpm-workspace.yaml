packages:
  - apps/*
  - packages/*
  - e2e
  - bench
nodeLinker: hoisted
allowBuilds:
  "@parcel/watcher": false
  "@swc/core": false
  bun: true
  esbuild: false
  node: true
  unrs-resolver: false
patchedDependencies:
  "@scure/base": patches/@scure__base.patch
  "@shopify/flash-list": patches/@shopify__flash-list.patch
  expo-image-manipulator: patches/expo-image-manipulator.patch
  expo-intent-launcher: patches/expo-intent-launcher.patch
  expo-secure-store: patches/expo-secure-store.patch
  react-native-argon2: patches/react-native-argon2.patch
  react-native-gesture-handler: patches/react-native-gesture-handler.patch
  react-native-webrtc: patches/react-native-webrtc.patch
