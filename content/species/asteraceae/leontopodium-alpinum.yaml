id: 414
scientific_name: Leontopodium alpinum
author: Cass.
synonyms: [Leontopodium nivale subsp. alpinum]
common_names:
  de: Alpen-Edelweiß
  de_ch: Edelweiss
  en: Edelweiss
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Stern aus weißfilzigen Hochblättern um mehrere Köpfchen
    en: Star of white-felted leaves round several small heads
  - organ: leaf
    de: Blätter schmal lanzettlich, ganzrandig, graufilzig
    en: Leaves narrowly lanceolate, entire, grey-felted
morphology:
  de: >-
    Der unverzweigte, wollige Stängel trägt schmale, vor allem unterseits filzige Blätter. An
    seiner Spitze drängen sich zwei bis zehn halbkugelige, etwa 5 mm breite Köpfchen aus gelblichen
    Röhrenblüten mit dunkel berandeten Hüllblättern. Fünf bis fünfzehn dicht weißfilzige Hochblätter
    umgeben sie als ungleichmäßiger, 2–5 cm breiter Stern.
  en: >-
    The unbranched, woolly stem bears narrow leaves that are felted especially beneath. At its
    tip crowd two to ten hemispherical heads about 5 mm wide, with yellowish tubular florets and
    dark-edged bracts. Five to fifteen densely white-felted leaves surround them as an uneven
    star 2–5 cm across.
facts:
  de: >-
    Der Stern ist eine Scheinblüte, deren luftgefüllte Haare Licht streuen und UV-Strahlung abfangen.
    Die geschützte Art stammt aus einer innerasiatischen Gattung und wächst eher in steinigen
    Kalkrasen als in Steilwänden. Leontopodium heißt Löwenfüßchen.
  en: >-
    The star is a false flower whose air-filled hairs scatter light and absorb ultraviolet. This
    protected member of a Central Asian genus grows more in stony limestone turf than on cliffs.
    Leontopodium means little lion's foot.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [plate, single]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [monoecious]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery, dark]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
