import { CAST } from "../../../dev/demo/cast";

export function createSignInSteps(server) {
  const requestCode = (member = CAST.student, channel = "email") =>
    server.createClient().post("/auth/code").send({ privacyCode: member.privacyCode, channel });
  const submitOtp = (otp, member = CAST.student) =>
    server.createClient().post("/auth/verify").send({ privacyCode: member.privacyCode, otp });
  const getOtp = (member = CAST.student) => server.inbox.findLatestOtp(member.email);
  const submitWrongOtp = () => submitOtp(getOtp() === "000000" ? "000001" : "000000");

  async function signIn(member = CAST.student) {
    await requestCode(member);
    return submitOtp(getOtp(member), member);
  }

  return { requestCode, submitOtp, submitWrongOtp, getOtp, signIn };
}

export async function collectStatuses(count, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await sendRequest()).status);
  return statuses;
}
