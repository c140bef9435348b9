// Messages have the format that rooms.js describes.

// prettier-ignore
export const THREADS = [
  {
    memberKeys: ["rosa", "maya"],
    messages: [
      [2860, "rosa", "I saw that you called your sister. I know how long that one was on your list."],
      [2850, "maya", "We talked for an hour! I don’t know why I was so scared.", { reactions: { heart: ["rosa"] } }],
      [2848, "maya", "Thank you for nudging me, gently, about nine times."],
    ],
  },
  {
    memberKeys: ["maya", "theo"],
    messages: [
      [2660, "maya", "Thinking of you in your gray week. No need to answer."],
      [1320, "theo", "I read this yesterday and it helped. Slightly lighter today.", { reactions: { hug: ["maya"] } }],
      [1310, "maya", "Slightly lighter is good. I’ll take it."],
      [18, "theo", "My turn to check on you. Want to run through a few interview questions later?"],
    ],
  },
  {
    memberKeys: ["noor", "maya"],
    messages: [
      [65, "noor", "Hi, I hope it’s okay to write. You were kind to me in Main and I wanted to say thanks."],
    ],
  },
  {
    memberKeys: ["rick", "lena"],
    messages: [
      [330, "rick", "You seem nice. What city are you in?"],
      [322, "lena", "I’d rather not share that here."],
      [318, "rick", "Don’t be like that. Give me your number or I’ll keep asking.", { key: "harassment" }],
    ],
  },
];
