// In a browser the router's own provider always says zero. This one reads `env(safe-area-inset-*)`.
export { SafeAreaProvider as SafeArea } from 'react-native-safe-area-context'
