import { router } from 'expo-router'

/** A screen opened by its address has nothing behind it, so Back leads to the Feed. */
export const goBack = () => router.canGoBack() ? router.back() : router.replace('/')
