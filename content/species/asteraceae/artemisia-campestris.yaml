id: 70
scientific_name: Artemisia campestris
author: L.
synonyms: []
common_names:
  de: Feld-Beifuß
  de_ch: Feld-Beifuss
  en: Field Wormwood
levels: [L2, L3, SILVER]
height_cm: [20, 80]
flowering_months: [8, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Wegen ihres ätherischen Öls gilt die Pflanze als schwach giftig.
  en: The plant is regarded as mildly poisonous because of its essential oil.
key_features:
  - organ: leaf
    de: Blattzipfel fädlich, höchstens 1 mm breit, verkahlend
    en: Leaf lobes thread-like, at most 1 mm wide, becoming hairless
  - organ: stem
    de: Stängel rutenförmig, bogig aufsteigend, meist rotbraun
    en: Stem wand-like, curving upwards, usually red-brown
morphology:
  de: >-
    Aus einem holzigen Stock steigen kahle, meist rotbraune Ruten bogig auf. Die zwei- bis dreifach
    fiederteiligen Blätter sind nur jung seidig behaart und haben sehr schmale, stachelspitzige
    Zipfel; sie riechen kaum. Die eiförmigen, 2–3 mm großen Köpfchen mit glänzend grüner Hülle
    und gelblichen bis rötlichen Blüten stehen in sparrigen Rispen.
  en: >-
    Hairless, usually red-brown wands curve upwards from a woody stock. The leaves, cut two or
    three times, are silky only when young and have very narrow, sharp-tipped lobes; they hardly
    smell. Ovoid heads of 2–3 mm, with a shiny green involucre and yellowish to reddish florets,
    stand in straggling panicles.
facts:
  de: >-
    Mit über metertiefen Wurzeln hält er auf Binnendünen und in Walliser Felsensteppen durch.
    Er wird vom Wind bestäubt und ist der Wirt seltener Sommerwurz-Arten. In der Gattung fällt
    er durch fehlenden Duft auf.
  en: >-
    Roots more than a metre deep sustain it on inland dunes and in the rocky steppes of the Valais.
    It is wind-pollinated and hosts rare broomrapes. Within its genus the lack of scent stands
    out.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright, nodding]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
