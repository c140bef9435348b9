import path from "node:path";

import Joi from "joi";

const emailSchema = Joi.string().email({ tlds: false, minDomainSegments: 1 });

function createPatternSchema(pattern, description) {
  return Joi.string()
    .pattern(pattern)
    .messages({ "string.pattern.base": `{#label} must be ${description}` });
}

const environmentSchema = Joi.object({
  DATABASE_URL: createPatternSchema(
    /^postgres(ql)?:\/\//,
    "a postgres:// URL"
  ).required(),
  SMTP_URL: createPatternSchema(
    /^smtps?:\/\/\S+$/,
    "an smtp:// or smtps:// URL"
  )
    .custom((url, helpers) =>
      URL.canParse(url)
        ? url
        : helpers.message(
            "{#label} must be a valid URL with a percent-encoded password"
          )
    )
    .required(),
  MAIL_FROM: createPatternSchema(
    /^([^\s<>@]+@[^\s<>@]+|[^\r\n<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
    "an e-mail address, or Name <address>"
  ).required(),
  SUPPORT_EMAIL: emailSchema.required(),
  APP_SECRET: Joi.string().min(32).required(),
  MEDIA_DIRECTORY: Joi.string().required(),
  HOST: Joi.string().hostname().empty("").default("127.0.0.1"),
  PORT: Joi.number().port().empty("").default(3000),
  TRUST_PROXY: Joi.number().integer().min(0).empty("").default(0),
  LOG_LEVEL: Joi.string()
    .valid("trace", "debug", "info", "warn", "error", "fatal", "silent")
    .empty("")
    .default("info"),
}).unknown();

/** Validates `environment`. The error names each invalid variable, never its value. */
export function readConfig(environment) {
  const { value, error } = environmentSchema.validate(
    { ...environment },
    { abortEarly: false, errors: { wrap: { label: false } } }
  );
  if (error) throw new Error(`Invalid configuration: ${error.message}`);
  return {
    databaseUrl: value.DATABASE_URL,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    supportEmail: value.SUPPORT_EMAIL,
    appSecret: value.APP_SECRET,
    mediaDirectory: path.resolve(value.MEDIA_DIRECTORY),
    host: value.HOST,
    port: value.PORT,
    trustProxy: value.TRUST_PROXY,
    logLevel: value.LOG_LEVEL,
  };
}
