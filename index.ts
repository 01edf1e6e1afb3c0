import './src/runtime'
import 'expo-router/entry'
