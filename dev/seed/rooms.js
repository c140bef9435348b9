// A message is [minutesAgo, memberKey, body, options]. The options are:
//   key        names the message for `replyTo` and for moderation.js
//   reactions  the member keys for each emoji
//   replyTo, isSensitive, hasPhoto

// prettier-ignore
export const ROOM_MESSAGES = {
  main: [
    [21_600, "rick", "Half of you just want attention.", { key: "oldInsult" }],
    [4300, "moderator", "Welcome to everyone who joined this week. There’s no right way to be here. Reading quietly counts.", { reactions: { heart: ["maya", "theo", "rosa", "eli"] } }],
    [2900, "theo", "Small wins thread? I’ll start: I opened the mail that’s been on my counter for three weeks.", { key: "smallWins", reactions: { strong: ["maya", "priya", "walt"] } }],
    [2890, "priya", "Ate an actual meal. On a plate!", { reactions: { thumbs_up: ["theo", "sam"] } }],
    [2881, "maya", "The mail pile is so real. I called my sister back, and it was nice.", { replyTo: "smallWins", reactions: { heart: ["theo", "rosa"] } }],
    [1500, "noor", "Hi. I’m new and a bit nervous. I’ve never talked about any of this with anyone.", { key: "introduction", reactions: { hug: ["maya", "rosa", "lena", "theo"] } }],
    [1496, "rosa", "So glad you’re here. I read for a month before I said a word, so you’re way ahead of me.", { replyTo: "introduction" }],
    [1493, "maya", "Welcome! Share as much or as little as you like."],
    [1488, "noor", "Thank you both. That helps more than I expected.", { reactions: { heart: ["maya", "rosa"] } }],
    [190, "spammer", "Cure anxiety in 3 days with CalmDrops! 50% off today at calmdrops.example", { key: "spam" }],
    [48, "walt", "Couldn’t sleep, so I walked down to the lake. Sharing in case anyone needs a sunrise.", { key: "sunrise", hasPhoto: true, reactions: { heart: ["rosa", "sam", "lena", "noor"], pray: ["theo"] } }],
    [41, "sam", "Oh, those colors. I needed that.", { replyTo: "sunrise" }],
    [12, "rosa", "Checking in, porch. How is everyone, really?"],
  ],
  anxiety: [
    [3000, "lena", "Does anyone else rehearse a phone call five times and then hope for voicemail?", { reactions: { hug: ["maya", "sam"], thumbs_up: ["priya"] } }],
    [2994, "maya", "Every time. I write my first sentence on a sticky note. Once that’s out, the rest usually follows."],
    [2990, "lena", "Stealing the sticky note."],
    [1400, "lena", "Update: I called the dentist. It took 90 seconds. I had dreaded it for two months.", { reactions: { strong: ["maya", "theo", "rosa"], heart: ["noor"] } }],
    [95, "maya", "I have a job interview tomorrow and my chest has been tight all day. My brain keeps playing the version where I freeze.", { key: "interview", reactions: { hug: ["theo", "rosa", "lena"] } }],
    [91, "theo", "The waiting is the worst part for me too. Do you want ideas, or just company?", { replyTo: "interview" }],
    [88, "maya", "Company, I think. Thank you for asking."],
    [86, "theo", "Then I’m pulling up a chair."],
    [85, "theo", "No need to say anything clever.", { reactions: { heart: ["maya"] } }],
    [9, "lena", "I froze in my last one, said “give me a second,” and they just waited. I got the job.", { reactions: { strong: ["theo"] } }],
    [4, "noor", "Rooting for you. Tell us how it goes, if you feel like it 💜"],
  ],
  depression: [
    [2700, "theo", "Gray week. Nothing is wrong exactly, everything just weighs more.", { key: "grayWeek", reactions: { hug: ["maya", "rosa", "eli"] } }],
    [2692, "rick", "Everyone gets sad. Stop whining and go to the gym.", { key: "insult" }],
    [2680, "rosa", "I know that weight. You don’t need a reason for it to be real.", { replyTo: "grayWeek", reactions: { heart: ["theo", "maya"] } }],
    [1300, "theo", "Showered and opened the blinds. Calling that a day’s work.", { reactions: { strong: ["rosa", "walt", "maya"] } }],
    [34, "eli", "I’m so tired. Lately I keep thinking everyone would be fine without me.", { key: "selfHarmRisk", reactions: { hug: ["rosa", "theo"] } }],
    [31, "rosa", "I’m really glad you told us. I’ve had that thought too, and texting 988 got me through the worst of it. Would you try them? I’ll stay right here.", { replyTo: "selfHarmRisk", reactions: { heart: ["theo"] } }],
    [26, "eli", "Okay. Texting feels doable. Thanks for staying."],
  ],
  bipolar: [
    [4100, "rosa", "One year since my last hospital stay. I bought myself a cake.", { reactions: { heart: ["lena", "moderator", "maya"], strong: ["walt", "theo"] } }],
    [4080, "lena", "That’s huge. What has helped the most?"],
    [4071, "rosa", "Honestly, boring things. The same bedtime every night, and a friend who’s allowed to tell me when I’m talking fast."],
    [420, "lena", "How do you tell a good day from the start of an upswing? I hate being suspicious of my own happiness.", { key: "upswing", reactions: { hug: ["rosa"] } }],
    [405, "rosa", "For me it’s sleep. Happy me still gets tired. I made a list of my own signs with my doctor, and now I get to enjoy the good days.", { replyTo: "upswing", reactions: { pray: ["lena"] } }],
  ],
  ptsd: [
    [1700, "walt", "The nightmare about the crash came back. I woke up sure I was still in the car, and it took an hour to stop shaking.", { isSensitive: true, reactions: { hug: ["lena", "rosa", "maya"] } }],
    [1690, "lena", "I’m sorry. That hour is so long. Is there anything that helps you come back to the room?"],
    [1682, "walt", "Feet on the cold floor, and saying the date out loud. And my dog, who takes the job very seriously.", { reactions: { heart: ["lena", "sam", "maya"] } }],
    [1675, "lena", "Please tell your dog that we appreciate the good work."],
  ],
  adhd: [
    [2800, "priya", "Found my coffee in the microwave. It was yesterday’s coffee.", { reactions: { thumbs_up: ["sam", "eli"], hug: ["maya"] } }],
    [2791, "sam", "I have washed the same load of laundry three times this week, so no judgment."],
    [160, "priya", "Anyone up for body doubling? 25 minutes. I’m doing the insurance form I’ve avoided for months.", { key: "focusTimer" }],
    [157, "sam", "In. Dishes. Timer is on.", { replyTo: "focusTimer" }],
    [130, "priya", "DONE. It took eleven minutes. Eleven!", { reactions: { strong: ["sam", "theo", "rosa"] } }],
  ],
  autism: [
    [4200, "sam", "Diagnosed at 34. I keep replaying my whole life with subtitles on. Relief and grief at once.", { key: "diagnosis", reactions: { heart: ["priya", "eli"], hug: ["rosa"] } }],
    [4185, "priya", "“With subtitles on” is exactly it. The grief got quieter for me. The relief stayed.", { replyTo: "diagnosis", reactions: { pray: ["sam"] } }],
    [610, "sam", "I wore my earplugs to a family dinner and didn’t apologize. Stayed all the way to dessert.", { reactions: { strong: ["priya", "walt"] } }],
    [598, "priya", "Love this. I hope you get a nice quiet day to recharge."],
  ],
};
