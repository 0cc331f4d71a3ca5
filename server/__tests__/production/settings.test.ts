import { readServerSettings, readSettings } from "../../src/settings";

const ADMIN_ENVIRONMENT = {
  DATABASE_URL: "postgres://owner:password@localhost/waymark",
  APP_SECRET: "0123456789abcdef0123456789abcdef",
};

const readWith = (overrides) =>
  readServerSettings({
    ...ADMIN_ENVIRONMENT,
    SMTP_URL: "smtp://localhost:25",
    MAIL_FROM: "waymark@example.org",
    ...overrides,
  });

test.each([
  ["DATABASE_URL", "", "must be postgres://"],
  ["DATABASE_URL", "waymark", "must be postgres://"],
  ["DATABASE_URL", "postgres://localhost", "must end with the name of a database"],
  ["DATABASE_URL", "postgres://db.example.org/waymark?sslmode=disable", "is not on loopback"],
  [
    "DATABASE_URL",
    "postgres://localhost/w?host=example.org&sslmode=no-verify",
    "is not on loopback",
  ],
  ["APP_SECRET", "", "must be set"],
  ["APP_SECRET", "short", "must have at least 32 characters"],
  ["HOST", "0.0.0.0", "is not loopback"],
  ["PORT", "70000", "must be a whole number"],
  ["TLS_CERT_FILE", "cert.pem", "must be set together with TLS_KEY_FILE"],
  ["TRUST_PROXY", "my-proxy", "must be the number of proxies"],
  ["SMTP_URL", "", "must be set"],
  ["SMTP_URL", "smtp://mail.example.org?tls.rejectUnauthorized=false", "is not on loopback"],
  ["MAIL_FROM", "", "must be set"],
  ["SMS_GATEWAY_URL", "http://sms.example.org/cgi-bin/sendsms", "must be an https:// address"],
  ["AI_SERVICE_URL", "http://ai.example.org", "must be an https:// address"],
  ["PLATFORM_API_KEY", "secret", "must have at least 32 characters"],
  ["PLATFORM_API_KEY", ADMIN_ENVIRONMENT.APP_SECRET, "must differ from APP_SECRET"],
  ["NODE_TLS_REJECT_UNAUTHORIZED", "0", "must not be set"],
])("%s=%s is refused", (name, value, cause) => {
  expect(() => readWith({ [name]: value })).toThrow(`${name} ${cause}`);
});

test("an admin command needs only the database and the secret", () => {
  expect(readSettings(ADMIN_ENVIRONMENT)).toMatchObject(ADMIN_ENVIRONMENT);
});

test.each(["", "?sslmode=require"])(
  "a remote database with the query '%s' is verified",
  (query) => {
    expect(
      readWith({ DATABASE_URL: `postgres://db.example.org/waymark${query}` }).DATABASE_URL,
    ).toBe("postgres://db.example.org/waymark?sslmode=verify-full");
  },
);

test("a remote mail server must use TLS", () => {
  expect(readWith({ SMTP_URL: "smtp://mail.example.org:587" }).SMTP_URL).toBe(
    "smtp://mail.example.org:587?requireTLS=true",
  );
});

test.each([{ TRUST_PROXY: "1" }, { TLS_CERT_FILE: "cert.pem", TLS_KEY_FILE: "key.pem" }])(
  "%j allows a host off loopback",
  (overrides) => {
    expect(readWith({ HOST: "0.0.0.0", ...overrides }).HOST).toBe("0.0.0.0");
  },
);

test.each([
  ["false", 0],
  ["true", 1],
  ["2", 2],
  ["loopback, 192.0.2.0/24", ["loopback", "192.0.2.0/24"]],
])("TRUST_PROXY=%s trusts %j", (value, expected) => {
  expect(readWith({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});
