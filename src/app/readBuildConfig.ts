interface BuildConfig {
  npsApiKey: string;
}

/** Validates the variables of `.env`, which react-native-config compiles into the app. */
export function readBuildConfig(variables: Record<string, string | undefined>): BuildConfig {
  const npsApiKey = variables.NPS_API_KEY?.trim();
  if (!npsApiKey) {
    throw new Error(
      "NPS_API_KEY is missing or empty in .env. Copy .env.template to .env, set it and rebuild the app.",
    );
  }
  return { npsApiKey };
}
