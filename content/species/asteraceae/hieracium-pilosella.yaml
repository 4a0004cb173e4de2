id: 358
scientific_name: Hieracium pilosella
author: L.
synonyms: [Pilosella officinarum]
common_names:
  de: Kleines Habichtskraut
  de_ch: Langhaariges Habichtskraut
  en: Mouse-ear-hawkweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter oben mit langen Borsten, unten weißfilzig
    en: Leaves with long bristles above, white felt beneath
  - organ: flower
    de: Ein zitronengelber Kopf, Zungen außen rot gestreift
    en: One lemon-yellow head, florets striped red outside
  - organ: habit
    de: Lange, beblätterte oberirdische Ausläufer
    en: Long, leafy stolons
morphology:
  de: >-
    Die flachen Rosetten treiben lange, dünne Ausläufer mit zur Spitze hin kleineren Blättern.
    Die ganzrandigen, schmal verkehrt eiförmigen Blätter tragen oberseits einzelne, auffallend
    lange Haare und sind unterseits dicht sternfilzig. Jeder blattlose Schaft endet in einem 2–3
    cm breiten, hellgelben Kopf, dessen Randblüten unterseits meist rot gestreift sind.
  en: >-
    The flat rosettes send out long, thin stolons whose leaves shrink towards the tip. The entire,
    narrowly obovate leaves bear scattered, strikingly long hairs above and are densely felted
    beneath. Each leafless scape ends in one pale yellow head 2–3 cm wide, its outer florets usually
    striped red underneath.
facts:
  de: >-
    Bei Trockenheit rollt das «Mausohr» seine Blätter ein und kehrt die weiße, das Licht zurückwerfende
    Unterseite nach außen. Der Magerkeitszeiger bildet in kurzrasigen Weiden dichte Teppiche,
    in denen wenig anderes keimt.
  en: >-
    In drought it curls its mouse-ear leaves and turns the white, reflective underside outwards.
    An indicator of poor soil, it makes dense carpets in short turf where little else germinates.
traits:
  plant_group: [herb]
  growth_form: [rosette, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairy, glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green, gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [dry_grassland, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
