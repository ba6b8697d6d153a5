import './src/lib/without-eval';
import './src/lib/offline-cache';
import './src/lib/sync/background-sync';
import 'expo-router/entry';
