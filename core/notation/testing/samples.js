export const GYM_DAY = `Warm-up:
2 easy rounds
200 m run
10 air squats

Strength
Back squat 5x3 @ 70-80%
Every 2:30

Metcon
"Grey Monday"
For time (cap 16:00)
Buy-in: 500/400 m row
Then 3 rounds of:
12 T2B
9 power cleans
15 box jumps (24/20")
Cash-out: 50 DU
Barbell: 60/42,5 kg
Scaled: 40/30 kg
Post your time to the board.`;

export const GYM_WEEK = `Monday
AMRAP 14
15/12 cal bike
10 DB snatches (22.5/15 kg)
Tuesday
EMOM 12
Odd: 12 cal ski
Even: 9 burpees
Wednesday - Rest day
Thursday
A) Snatch 5-3-3-1-1
B) 21-15-9
Thrusters (95/65#)
Pull-ups
Friday
4 x AMRAP 3, rest 1:00
100 ft farmer's carry 2x24 kg
Max wall balls`;
