import './src/lib/without-eval';
import './src/lib/offline-cache';
import './src/lib/background-sync';
import 'expo-router/entry';
