interface ImportMetaEnv {
  readonly SERVER_URL: string;
  readonly ENROLLMENT_CODE: string;
}
