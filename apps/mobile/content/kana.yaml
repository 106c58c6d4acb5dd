# Every kana, in chart order. Romaji, script and variant are derived from the character.
#
# mnemonic  One sentence that ties the shape to the sound. Capitals mark the sound.
# example   jp       the word in kana, as the player writes it
#           speech   its ordinary spelling, for the synthesizer (default: jp)
#           romaji   only where it cannot be derived from jp
#           picture  a Fluent Emoji icon or a file of content/pictures
#           unlisted true for a casual spelling that EDICT lacks

あ:
  mnemonic: An acrobat slides down a pole with a crossbar, then loops right round it as the crowd sighs "AH".
  example: { jp: あめ, speech: 雨, en: rain, picture: cloud-with-rain }
い:
  mnemonic: 'Two fingers, one long and one short, are about to pinch you: "EEk!"'
  example: { jp: いえ, speech: 家, en: house, picture: house }
う:
  mnemonic: A drop of honey lands on top, then OOzes down in one slow curve.
  example: { jp: うし, speech: 牛, en: cow, picture: cow }
え:
  mnemonic: Under a little sign, an Escalator zigzags down and flattens out at the bottom.
  example: { jp: えき, speech: 駅, en: station, picture: station }
お:
  mnemonic: An OAr dips past the edge of the boat, stirs a big swirl and flicks off one drop.
  example: { jp: おに, speech: 鬼, en: ogre, picture: ogre }
か:
  mnemonic: A CArving knife slices down through a round loaf, and one crumb flies off.
  example: { jp: かさ, speech: 傘, en: umbrella, picture: umbrella }
き:
  mnemonic: A skewer runs through two slices of KIwi, and the peel lies curled below.
  example: { jp: きもの, speech: 着物, en: kimono, picture: kimono }
く:
  mnemonic: One sharp corner is all that is left of a torn COUpon.
  example: { jp: くつ, speech: 靴, en: shoes, picture: running-shoe }
け:
  mnemonic: A KEndo fighter stands on the left, beside a long sword with a crossguard.
  example: { jp: とけい, speech: 時計, en: clock, picture: alarm-clock }
こ:
  mnemonic: 'A COconut is split in two: a lid above and a bowl below.'
  example: { jp: ねこ, speech: 猫, en: cat, picture: cat }
さ:
  mnemonic: A SAmurai's blade slashes through one branch, and the piece drops to the ground.
  example: { jp: さかな, speech: 魚, en: fish, picture: fish }
し:
  mnemonic: A SHEEt hangs straight down until the wind lifts its hem.
  example: { jp: しか, speech: 鹿, en: deer, picture: deer }
す:
  mnemonic: A noodle dangles from a chopstick, twirls once and slips back into the SOUp.
  example: { jp: すし, speech: 寿司, en: sushi, picture: sushi }
せ:
  mnemonic: A SEttee, seen from the side, has a deep seat and an armrest on two posts.
  example: { jp: せっけん, speech: 石鹸, en: soap, picture: soap }
そ:
  mnemonic: A bar of SOAp skids right, left and right again, then slides round the curve of the bath.
  example: { jp: そら, speech: 空, en: sky, picture: blue-sky }
た:
  mnemonic: A TAxi sign leans on the left, with two cabs waiting beside it.
  example: { jp: たこ, speech: 蛸, en: octopus, picture: octopus }
ち:
  mnemonic: A CHEEtah lies on a branch, and its long tail hangs down in a curl.
  example: { jp: くち, speech: 口, en: mouth, picture: mouth }
つ:
  mnemonic: A ladle makes one wide sweep through the carroT SOUp.
  example: { jp: つき, speech: 月, en: moon, picture: full-moon }
て:
  mnemonic: A TEnnis ball flies flat to the right, is smashed back and curves down to the court.
  example: { jp: てがみ, speech: 手紙, en: letter, picture: envelope }
と:
  mnemonic: A butter knife digs into the curled crust of your TOAst.
  example: { jp: とり, speech: 鳥, en: bird, picture: bird }
な:
  mnemonic: Two crossed fingers let go of a NAcho, and it falls towards a swirl of cheese.
  example: { jp: なす, speech: 茄子, en: eggplant, picture: eggplant }
に:
  mnemonic: Your NIEce stands up straight beside the two beds of her bunk.
  example: { jp: にく, speech: 肉, en: meat, picture: cut-of-meat }
ぬ:
  mnemonic: A caNOE swings round two crossed logs and ends up spinning in a tiny whirlpool.
  example: { jp: いぬ, speech: 犬, en: dog, picture: dog }
ね:
  mnemonic: A NEcklace is draped over a post, with one round pearl at its very end.
  example: { jp: ふね, speech: 船, en: ship, picture: ship }
の:
  mnemonic: A single NOte swirls round the coil of a horn and out at the bottom.
  example: { jp: きのこ, en: mushroom, picture: brown-mushroom }
は:
  mnemonic: Beside the HArbour wall, a rope is looped round the foot of a mooring post.
  example: { jp: はな, speech: 花, en: flower, picture: tulip }
ひ:
  mnemonic: A HEAp of wet washing drags the line down into one deep sag.
  example: { jp: ひつじ, speech: 羊, en: sheep, picture: ewe }
ふ:
  mnemonic: After the FOOd fight, one noodle slides down the wall between three splashes.
  example: { jp: ふで, speech: 筆, en: writing brush, picture: paintbrush }
へ:
  mnemonic: A HEdgehog's back rises steeply from its nose and slopes gently to its tail.
  example: { jp: へび, speech: 蛇, en: snake, picture: snake }
ほ:
  mnemonic: By the garden wall, a HOse lies coiled under a rack with two shelves.
  example: { jp: ほし, speech: 星, en: star, picture: star }
ま:
  mnemonic: A MArble drops through two shelves and loops the loop at the bottom.
  example: { jp: うま, speech: 馬, en: horse, picture: horse }
み:
  mnemonic: A MEErkat dives, loops round its burrow and streaks off to the right, past a tree.
  example: { jp: みみ, speech: 耳, en: ear, picture: ear }
む:
  mnemonic: A spoon twirls once in the MOUsse, scrapes along the bowl and flicks out a blob.
  example: { jp: むし, speech: 虫, en: insect, picture: bug }
め:
  mnemonic: A knife cuts into a round MElon, just beside its stalk.
  example: { jp: かめ, speech: 亀, en: turtle, picture: turtle }
も:
  mnemonic: A MOle digs down through two layers of soil, then turns back up for air.
  example: { jp: もも, speech: 桃, en: peach, picture: peach }
や:
  mnemonic: A strand of YArn curls across a slanting needle, with a snipped end on top.
  example: { jp: やま, speech: 山, en: mountain, picture: mountain }
ゆ:
  mnemonic: YOU pluck the one long string across the round belly of a ukulele.
  example: { jp: ゆき, speech: 雪, en: snow, picture: snowflake }
よ:
  mnemonic: A YOga teacher sits tall, with one arm held out and both legs in a knot.
  example: { jp: よる, speech: 夜, en: night, picture: night-with-stars }
ら:
  mnemonic: A RAft tips off a rock, drops down the falls and swings round a wide bend.
  example: { jp: さくら, speech: 桜, en: cherry blossom, picture: cherry-blossom }
り:
  mnemonic: 'The REAper has missed two stalks: a short one, and a long one bending in the wind.'
  example: { jp: りんご, en: apple, picture: red-apple }
る:
  mnemonic: A ROOt zigzags down through the soil and curls up in a tight knot.
  example: { jp: さる, speech: 猿, en: monkey, picture: monkey }
れ:
  mnemonic: A WREstler bounces off the corner post and lands with one foot kicked out.
  example: { jp: はれ, speech: 晴れ, en: sunny weather, picture: sun }
ろ:
  mnemonic: A ROller coaster zigzags, then takes one wide bend with no loop at the end.
  example: { jp: ふろ, speech: 風呂, en: bath, picture: bathtub }
わ:
  mnemonic: A big round WAgon wheel is tied to a post by a zigzag of rope.
  example: { jp: わに, speech: 鰐, en: crocodile, picture: crocodile }
を:
  mnemonic: 'A hurdler leaps Over the bar and into a curved sandpit: say "o", and use it only to mark an object.'
  example:
    { jp: てをふる, speech: 手を振る, romaji: te o furu, en: to wave a hand, picture: waving-hand }
ん:
  mnemonic: 'Your pen drops, bounces once and rolls away while you ponder: "NNN…"'
  example: { jp: ほん, speech: 本, en: book, picture: open-book }
が:
  mnemonic: 'Two ticks switch your voice on: touch your throat and feel "ka" GArgle into "ga".'
  example: { jp: めがね, speech: 眼鏡, en: glasses, picture: glasses }
ぎ:
  mnemonic: Two GEEse swoop down on the kiwi, and their honking turns "ki" into "gi".
  example: { jp: かぎ, speech: 鍵, en: key, picture: key }
ぐ:
  mnemonic: Two drops of GOO land on the coupon and gum "ku" up into "gu".
  example: { jp: どうぐ, speech: 道具, en: tool, picture: hammer-and-wrench }
げ:
  mnemonic: Two GUEsts watch the kendo fighter, and their grumbling turns "ke" into "ge".
  example: { jp: ひげ, speech: 髭, en: beard, picture: man-beard }
ご:
  mnemonic: A GOAt butts the coconut with both horns and knocks "ko" into "go".
  example: { jp: ごはん, speech: ご飯, en: cooked rice, picture: cooked-rice }
ざ:
  mnemonic: Two sparks ZAp off the samurai's blade, and the hiss of "sa" becomes the buzz of "za".
  example: { jp: かざん, speech: 火山, en: volcano, picture: volcano }
じ:
  mnemonic: Two legs of your JEAns flap beside the sheet, and "shi" turns into "ji", never "zi".
  example: { jp: にじ, speech: 虹, en: rainbow, picture: rainbow }
ず:
  mnemonic: Two flies ZOOm over the soup, and "su" starts to buzz as "zu".
  example: { jp: みず, speech: 水, en: water, picture: droplet }
ぜ:
  mnemonic: Two ZEn monks hum on the settee until "se" vibrates into "ze".
  example: { jp: かぜ, speech: 風, en: wind, picture: wind-face }
ぞ:
  mnemonic: Two cones mark the slippery ZOne by the soap, where "so" skids into "zo".
  example: { jp: ぞう, speech: 象, en: elephant, picture: elephant }
だ:
  mnemonic: Two DArts thud into the taxi sign and dull the tap of "ta" into "da".
  example: { jp: だんご, speech: 団子, en: rice dumplings, picture: dango }
ぢ:
  mnemonic: 'Two ticks make "chi" say "ji", just like じ: a rare spelling, mostly for a ち inside a joined word.'
  example: { jp: はなぢ, speech: 鼻血, en: nosebleed, picture: nosebleed }
づ:
  mnemonic: Two ticks make "tsu" say "zu", just like ず, as when tsuki (moon) ends a longer word.
  example: { jp: みかづき, speech: 三日月, en: crescent moon, picture: crescent-moon }
で:
  mnemonic: The tennis ball leaves two DEnts in the court, and "te" lands heavily as "de".
  example: { jp: でんわ, speech: 電話, en: telephone, picture: telephone }
ど:
  mnemonic: Two lumps of raw DOUgh stick to the toast and weigh "to" down into "do".
  example: { jp: まど, speech: 窓, en: window, picture: window }
ば:
  mnemonic: 'Two BArges bump into the harbour: close your lips, and "ha" bursts out as "ba".'
  example: { jp: ばら, speech: 薔薇, en: rose, picture: rose }
び:
  mnemonic: Two BEEs land on the heap of washing, and breathy "hi" buzzes into "bi".
  example: { jp: えび, speech: 海老, en: shrimp, picture: shrimp }
ぶ:
  mnemonic: Two BOOts stomp into the food fight, and soft "fu" booms out as "bu".
  example: { jp: ぶた, speech: 豚, en: pig, picture: pig }
べ:
  mnemonic: Hang two BElls on the hedgehog's back, and "he" rings out as "be".
  example: { jp: なべ, speech: 鍋, en: hot pot, picture: pot-of-food }
ぼ:
  mnemonic: A dog drops two BOnes by the hose and barks "ho" into "bo".
  example: { jp: ぼうし, speech: 帽子, en: hat, picture: womans-hat }
ぱ:
  mnemonic: 'The little ring is a PArty balloon: pop it with your lips, and "ha" becomes "pa".'
  example: { jp: はっぱ, speech: 葉っぱ, en: leaf, picture: leaf-fluttering-in-wind }
ぴ:
  mnemonic: One round PEA rolls off the heap of washing, and "hi" pops into "pi".
  example: { jp: えんぴつ, speech: 鉛筆, en: pencil, picture: pencil }
ぷ:
  mnemonic: The food fight leaves a small round POOl, where "fu" plops into "pu".
  example: { jp: きっぷ, speech: 切符, en: ticket, picture: ticket }
ぺ:
  mnemonic: A round PEbble bounces off the hedgehog, and "he" pings into "pe".
  example: { jp: ほっぺ, en: cheek, picture: smiling-face-with-smiling-eyes }
ぽ:
  mnemonic: POke the round bubble that comes out of the hose, and "ho" pops into "po".
  example: { jp: さんぽ, speech: 散歩, en: a walk, picture: person-walking }
ぁ:
  mnemonic: A shrunken あ lets the "a" before it trail on, like a child calling across the garden.
  example: { jp: ばぁば, en: granny, picture: old-woman }
ぃ:
  mnemonic: A tiny い stretches the "i" before it into a thin squeal.
  example: { jp: じぃじ, romaji: jiiji, en: grandpa, picture: old-man }
ぅ:
  mnemonic: A little う is the last of your breath leaking out after a "u".
  example: { jp: ふぅ, en: phew, picture: face-exhaling, unlisted: true }
ぇ:
  mnemonic: A half-size え draws out an "e" while the surprise sinks in.
  example: { jp: へぇ, en: 'oh, really?', picture: hushed-face }
ぉ:
  mnemonic: A small お is the echo that an "o" leaves behind.
  example: { jp: おぉ, en: wow!, picture: star-struck, unlisted: true }
ゃ:
  mnemonic: 'A small や pushes the "i" out of the kana before it, so "chi" and "ya" make one beat: "cha".'
  example: { jp: おちゃ, speech: お茶, en: green tea, picture: teacup-without-handle }
ゅ:
  mnemonic: 'A small ゆ melts into the kana before it, so "ki" and "yu" pour out in one beat: "kyu".'
  example: { jp: ちきゅう, speech: 地球, en: the Earth, picture: globe-showing-asia-australia }
ょ:
  mnemonic: 'A small よ curls up against the kana before it, so "shi" and "yo" share one beat: "sho".'
  example: { jp: じしょ, speech: 辞書, en: dictionary, picture: closed-book }
っ:
  mnemonic: 'A small つ is a hiccup: hold still for one beat, then let the next consonant go.'
  example: { jp: がっこう, speech: 学校, en: school, picture: school }
ア:
  mnemonic: An Anteater's long snout bends back, and its tongue droops down to the left.
  example: { jp: アイス, en: ice cream, picture: ice-cream }
イ:
  mnemonic: One post holds up the sloping EAves of a roof.
  example: { jp: トイレ, en: toilet, picture: toilet }
ウ:
  mnemonic: '"OOps": a peg on top is all that holds the awning, and its right side has slid down.'
  example: { jp: キウイ, en: kiwi fruit, picture: kiwi-fruit }
エ:
  mnemonic: An Empty cotton reel stands on end, with no thread left between its rims.
  example: { jp: エプロン, en: apron, picture: apron }
オ:
  mnemonic: An OAk spreads its boughs wide, and one broken branch hangs down on the left.
  example: { jp: オレンジ, en: orange, picture: tangerine }
カ:
  mnemonic: A KArate chop cuts down through a sharply bent plank.
  example: { jp: カメラ, en: camera, picture: camera }
キ:
  mnemonic: A boat's KEEl tilts in the yard, with just two ribs nailed across it.
  example: { jp: スキー, en: skiing, picture: skis }
ク:
  mnemonic: An ice cream sCOOp digs in with a short edge and pulls out one long curl.
  example: { jp: ミルク, en: milk, picture: glass-of-milk }
ケ:
  mnemonic: KEtchup is squirted along a shelf, and one long drip runs off the middle.
  example: { jp: ケーキ, en: cake, picture: shortcake }
コ:
  mnemonic: A mug of COcoa has tipped over, with its open end to the left.
  example: { jp: コアラ, en: koala, picture: koala }
サ:
  mnemonic: Two SAlamis hang from a rail, and the longer one swings to the left.
  example: { jp: サラダ, en: salad, picture: green-salad }
シ:
  mnemonic: Two SHEEp wait one below the other, while a third runs up the hill.
  example: { jp: タクシー, en: taxi, picture: taxi }
ス:
  mnemonic: A SUmo wrestler squares his flat shoulders and plants both legs wide.
  example: { jp: バス, en: bus, picture: bus }
セ:
  mnemonic: A SEntry sits against the wall, with a hooked spear across his chest.
  example: { jp: セーター, en: sweater, picture: sweater }
ソ:
  mnemonic: One drop of SOda spills, and then the whole bottle pours down beside it.
  example: { jp: ソファ, en: sofa, picture: couch-and-lamp }
タ:
  mnemonic: A slice of TArt has one stripe of icing across its middle.
  example: { jp: ギター, en: guitar, picture: guitar }
チ:
  mnemonic: A CHIEf in a slanted cap spreads both arms and sweeps one foot aside.
  example: { jp: チーズ, en: cheese, picture: cheese-wedge }
ツ:
  mnemonic: Two croutons fall side by side, and the hoT SOUp pours down after them.
  example: { jp: シャツ, en: shirt, picture: t-shirt }
テ:
  mnemonic: A TEmple has two flat roofs, and one path curves away beneath them.
  example: { jp: テレビ, en: television, picture: television }
ト:
  mnemonic: A TOll gate's arm droops from its tall post.
  example: { jp: トマト, en: tomato, picture: tomato }
ナ:
  mnemonic: A baNAna hangs from the middle of a rail and curves to the left.
  example: { jp: バナナ, en: banana, picture: banana }
ニ:
  mnemonic: Two towels lie in a NEAt pile, the short one over the long one.
  example: { jp: テニス, en: tennis, picture: tennis }
ヌ:
  mnemonic: At NOOn you cross out the 7 on your alarm clock with one short slash.
  example: { jp: カヌー, en: canoe, picture: canoe }
ネ:
  mnemonic: One egg sits in a NEst on top of a trunk with two drooping branches.
  example: { jp: ネクタイ, en: necktie, picture: necktie }
ノ:
  mnemonic: One ski track sweeps down to the left through fresh sNOw.
  example: { jp: ノート, en: notebook, picture: notebook }
ハ:
  mnemonic: A log splits, and its two HAlves fall away from each other.
  example: { jp: ハート, en: heart, picture: red-heart }
ヒ:
  mnemonic: You sit with your legs out and stretch one arm towards the HEAter.
  example: { jp: コーヒー, en: coffee, picture: hot-beverage }
フ:
  mnemonic: A FUton lies flat on the balcony, then flops down over the edge.
  example: { jp: ナイフ, en: knife, picture: kitchen-knife }
ヘ:
  mnemonic: A HElicopter climbs quickly, then makes a long, slow descent.
  example: { jp: ヘリ, en: helicopter, picture: helicopter }
ホ:
  mnemonic: A HOst stands with open arms, and a guest bows on either side.
  example: { jp: ホテル, en: hotel, picture: hotel }
マ:
  mnemonic: A MArtini glass has lost one side, and the olive is slipping out below.
  example: { jp: マスク, en: face mask, picture: face-with-medical-mask }
ミ:
  mnemonic: The grill has seared three slanting stripes on the MEAt.
  example: { jp: ミラー, en: mirror, picture: mirror }
ム:
  mnemonic: A MOOdy strongman bends one arm into a sharp elbow, with a fist clenched at the end.
  example: { jp: ゲーム, en: game, picture: video-game }
メ:
  mnemonic: Cross a dish off the MEnu with one long slash and one short one.
  example: { jp: メロン, en: melon, picture: melon }
モ:
  mnemonic: A MOtorway runs down over two crossroads and bends off to the right.
  example: { jp: レモン, en: lemon, picture: lemon }
ヤ:
  mnemonic: A rope is thrown across a leaning post, and you YAnk its end sharply back.
  example: { jp: ダイヤ, en: diamond, picture: gem-stone }
ユ:
  mnemonic: YOU slide an iron with a square handle along a long board.
  example: { jp: ユーロ, en: euro, picture: euro-banknote }
ヨ:
  mnemonic: A fork with three prongs points left, ready to burst the YOlk.
  example: { jp: ヨット, en: sailboat, picture: sailboat }
ラ:
  mnemonic: A RAlly car leaves the start line, races along the straight and skids round the corner.
  example: { jp: ラジオ, en: radio, picture: radio }
リ:
  mnemonic: Two strips of film hang from a REEl, and the longer one curls to the left.
  example: { jp: リボン, en: ribbon, picture: ribbon }
ル:
  mnemonic: A ROOster struts on two legs, kicking the right one up behind.
  example: { jp: ボール, en: ball, picture: soccer-ball }
レ:
  mnemonic: A REcord falls straight to the floor and bounces away to the right.
  example: { jp: カレー, en: curry, picture: curry-rice }
ロ:
  mnemonic: A ROman fort has four straight walls and no way in.
  example: { jp: ロボット, en: robot, picture: robot }
ワ:
  mnemonic: WAx melts along a flat ledge, drips off the left and pours down on the right.
  example: { jp: ワイン, en: wine, picture: wine-glass }
ヲ:
  mnemonic: 'An Old comb has two teeth left: this "o" marks an object only in all-katakana text, like robot talk.'
  example:
    {
      jp: テヲフル,
      speech: 手を振る,
      romaji: te o furu,
      en: to wave a hand (robot talk),
      picture: waving-hand,
    }
ン:
  mnemonic: A plane takes off upwards past one small cloud, droning "NNN".
  example: { jp: パン, en: bread, picture: bread }
ガ:
  mnemonic: 'The karate chop leaves two GAshes, and "ka" comes out as a grunt: "ga".'
  example: { jp: ヨガ, en: yoga, picture: person-in-lotus-position }
ギ:
  mnemonic: Two GEArs are bolted to the keel, and their grinding turns "ki" into "gi".
  example: { jp: ペンギン, en: penguin, picture: penguin }
グ:
  mnemonic: Two GOOey drips fly off the scoop and thicken "ku" into "gu".
  example: { jp: バッグ, en: bag, picture: handbag }
ゲ:
  mnemonic: 'GEt two splashes of ketchup on your shirt, and "ke" becomes a groan: "ge".'
  example: { jp: バゲット, en: baguette, picture: baguette-bread }
ゴ:
  mnemonic: Two GHOsts rise from the spilt cocoa and moan "ko" into "go".
  example: { jp: ゴリラ, en: gorilla, picture: gorilla }
ザ:
  mnemonic: 'Two wasps ZAp round the salamis, and "sa" picks up their buzz: "za".'
  example: { jp: ピザ, en: pizza, picture: pizza }
ジ:
  mnemonic: Two JEEps rumble up behind the sheep, and quiet "shi" revs into "ji".
  example: { jp: ジュース, en: juice, picture: beverage-box }
ズ:
  mnemonic: Two cameras ZOOm in on the sumo wrestler, and "su" whirs into "zu".
  example: { jp: ズボン, en: trousers, picture: jeans }
ゼ:
  mnemonic: 'Two ZEppelins drone over the sentry, and "se" drones with them: "ze".'
  example: { jp: ゼロ, en: zero, picture: keycap-0 }
ゾ:
  mnemonic: Two bubbles of oZOne rise from the soda and fizz "so" into "zo".
  example: { jp: ゾンビ, en: zombie, picture: person-zombie }
ダ:
  mnemonic: Two DAbs of cream make the tart heavier, and "ta" sinks into "da".
  example: { jp: パンダ, en: panda, picture: panda }
ヂ:
  mnemonic: Two ticks make "chi" say "ji", but ジ nearly always does that job, so you will seldom meet this one.
  example: { jp: チヂミ, en: Korean pancake, picture: korean-pancake }
ヅ:
  mnemonic: Two ticks make "tsu" say "zu"; loanwords use ズ, so this one is for Japanese words set in katakana.
  example: { jp: カンヅメ, speech: 缶詰, en: canned food, picture: canned-food }
デ:
  mnemonic: Two DEvils drum on the temple roof and beat "te" into "de".
  example: { jp: ビデオ, en: video, picture: videocassette }
ド:
  mnemonic: Two DOughnuts thump down on the toll gate, and "to" drops into "do".
  example: { jp: ドア, en: door, picture: door }
バ:
  mnemonic: 'Two chips of BArk fly off the split log, and "ha" goes off with a bang: "ba".'
  example: { jp: バイク, en: motorbike, picture: motorcycle }
ビ:
  mnemonic: The heater gives two BEEps, and your lips close to turn "hi" into "bi".
  example: { jp: ビール, en: beer, picture: beer-mug }
ブ:
  mnemonic: Two eyes peep over the futon and shout "BOO", which startles "fu" into "bu".
  example: { jp: ブーツ, en: boots, picture: womans-boot }
ベ:
  mnemonic: Two rotor blades BEllow above the helicopter and drown "he" in "be".
  example: { jp: ベッド, en: bed, picture: bed }
ボ:
  mnemonic: The host is handed two BOwls, and a hearty "ho" deepens into "bo".
  example: { jp: ボート, en: boat, picture: person-rowing-boat }
パ:
  mnemonic: A round PArachute pops open over the split log, and "ha" puffs into "pa".
  example: { jp: パスタ, en: pasta, picture: spaghetti }
ピ:
  mnemonic: A round PIzza warms above the heater, and "hi" spits and pops into "pi".
  example: { jp: ピアノ, en: piano, picture: musical-keyboard }
プ:
  mnemonic: A POOdle's round tail pokes out of the futon, and "fu" puffs up into "pu".
  example: { jp: プリン, en: custard pudding, picture: custard }
ペ:
  mnemonic: 'A round PEnny drops from the helicopter, and "he" lands with a ping: "pe".'
  example: { jp: ペン, en: pen, picture: pen }
ポ:
  mnemonic: A POlo ball flies at the host and knocks "ho" into "po".
  example: { jp: ポスト, en: postbox, picture: postbox }
ァ:
  mnemonic: A small ア swaps in its own vowel to spell a foreign sound, so "fu" becomes "fa".
  example: { jp: ファイル, en: file, picture: file-folder }
ィ:
  mnemonic: A small イ makes sounds that Japanese once lacked, turning "te" into "ti" and "fu" into "fi".
  example: { jp: フィルム, en: film, picture: film-frames }
ゥ:
  mnemonic: A small ウ after "to" spells the "too" of English, which "tsu" cannot manage.
  example: { jp: タトゥー, en: tattoo, picture: tattoo }
ェ:
  mnemonic: A small エ elbows out the vowel before it, so "chi" becomes "che" and "fu" becomes "fe".
  example: { jp: チェス, en: chess, picture: chess-pawn }
ォ:
  mnemonic: A small オ rounds off the kana before it, so "fu" becomes "fo" in a single beat.
  example: { jp: フォーク, en: fork, picture: table-fork }
ャ:
  mnemonic: 'A small ヤ hooks on to the kana before it and yanks "ki" and "ya" into one beat: "kya".'
  example: { jp: キャンプ, en: camping, picture: camping }
ュ:
  mnemonic: A small ユ irons two kana flat into one beat, so "ni" and "yu" become "nyu".
  example: { jp: ニュース, en: news, picture: newspaper }
ョ:
  mnemonic: 'A small ヨ pins itself to the kana before it, so "chi" and "yo" are one bite: "cho".'
  example: { jp: チョコ, en: chocolate, picture: chocolate-bar }
ッ:
  mnemonic: A small ツ slams on the brakes for one beat before the next consonant.
  example: { jp: クッキー, en: cookie, picture: cookie }
ヴ:
  mnemonic: Two ticks on "u" stand for a foreign V, though most people still say it as a B.
  example: { jp: ヴィオラ, en: viola, picture: violin }
ー:
  mnemonic: One long noodle of a line pulls out the vowel before it for one more beat.
  example: { jp: ラーメン, en: ramen, picture: steaming-bowl }
