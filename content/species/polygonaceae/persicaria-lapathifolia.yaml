id: 516
scientific_name: Persicaria lapathifolia
author: (L.) Delarbre
synonyms: [Polygonum lapathifolium]
common_names:
  de: Ampfer-Knöterich
  de_ch: Ampfer-Knöterich
  en: Pale Persicaria
levels: [SILVER]
height_cm: [20, 100]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Nebenblattscheiden locker, ohne lange Wimpern
    en: Stipular sheaths loose, without long bristles
  - organ: flower
    de: Dichte, grünlich weiße bis rosa Blütenähren, Stiele drüsig
    en: Dense, greenish-white to pink flower spikes, stalks glandular
morphology:
  de: >-
    Kräftige Einjährige mit verdickten Knoten und oft rot getupftem Stängel. Die lanzettlichen
    Blätter tragen häufig einen dunklen Fleck und sind unterseits drüsig punktiert, bisweilen
    dünn filzig. Die locker anliegenden Nebenblattscheiden sind höchstens winzig bewimpert. Gelbliche
    Drüsen machen die Stiele der dichten, grünlich weißen oder rosa Scheinähren rau.
  en: >-
    A robust annual with swollen nodes and a stem often speckled red. The lanceolate leaves frequently
    have a dark blotch and are gland-dotted, sometimes thinly felted, beneath. The loose stipular
    sheaths are at most minutely fringed. Yellowish glands roughen the stalks of the dense, greenish-white
    or pink spikes.
facts:
  de: >-
    Lapathum ist ein antiker Name des Ampfers, dessen Laub ähnlich aussieht. Von schlammigen Flussufern
    ist die formenreiche Art in Mais- und Rübenäcker eingewandert, wo sie viel Stickstoff anzeigt.
  en: >-
    Lapathum is an ancient name for dock, which has similar foliage. From muddy riverbanks this
    variable species has moved into maize and beet fields, where it signals abundant nitrogen.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, green, pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, glandular]
  leaf_color: [spotted, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless, glandular]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [none]
  habitat: [arable, water, ruderal]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [sun]
